import {useTranslation} from 'react-i18next';
import {Button} from '../components/Button.js';
import {Field} from '../components/Field.js';

/** A form's main button, with why nothing was sent. Takes `useSaveAttempt`'s button and `useSend`'s progress. */
export function SendButton({label, errorCount, onPress, isSending, failure}) {
  const {t} = useTranslation();
  const problem = errorCount > 0 ? t('saveAttempt.toFix', {count: errorCount}) : failure;
  return (
    <>
      {problem && <Field error={problem} />}
      <Button label={label} loading={isSending} onPress={onPress} />
    </>
  );
}
