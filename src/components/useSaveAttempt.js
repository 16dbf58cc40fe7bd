import {useState} from 'react';
import {useTranslation} from 'react-i18next';

/**
 * For a form whose `errors` come from `readFields`. They show once she has tried to save, and go as she fixes them.
 * Returns `errorFor(field)`, and the props of the form's SaveButton.
 */
export function useSaveAttempt(errors, save) {
  const {t} = useTranslation();
  const [hasTried, setHasTried] = useState(false);
  const shown = hasTried && errors ? errors : {};

  function onPress() {
    setHasTried(true);
    return errors ? undefined : save();
  }

  return {
    errorFor: (field) => shown[field] && t(shown[field].error, shown[field]),
    saveButton: {onPress, errorCount: Object.keys(shown).length},
  };
}
