import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {readFields} from '../../../common/readFields.js';
import {parseNumber} from '../../../common/typedNumber.js';
import {Dialog} from '../../components/Dialog.js';
import {NumberField} from '../../components/NumberField.js';
import {useSaveAttempt} from '../../components/useSaveAttempt.js';

export function StepDialog({drip, initialText, onSet, onCancel}) {
  const {t} = useTranslation();
  const [text, setText] = useState(initialText);
  const {values, errors} = readFields({step: parseNumber(text)});
  const {errorFor, saveButton} = useSaveAttempt(errors, () => onSet(values.step));

  return (
    <Dialog
      title={t('drips.step.question', {drug: drip.drugName})}
      confirmLabel={t('common.set')}
      onConfirm={saveButton.onPress}
      onCancel={onCancel}
    >
      <NumberField
        label={t('drips.step.label')}
        hint={t('drips.step.hint')}
        error={errorFor('step')}
        unit={drip.doseUnit}
        value={text}
        onChangeText={setText}
      />
    </Dialog>
  );
}
