import {useTranslation} from 'react-i18next';
import {Button} from './Button.js';
import {Field} from './Field.js';

/** A long form's Save. It says why nothing was saved, since the field at fault may have scrolled out of sight. */
export function SaveButton({errorCount, onPress}) {
  const {t} = useTranslation();
  return (
    <>
      {errorCount > 0 && <Field error={t('saveAttempt.toFix', {count: errorCount})} />}
      <Button label={t('common.save')} onPress={onPress} />
    </>
  );
}
