import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../components/Confirm.js';
import {mentionsPatient} from '../patients/mentionsPatient.js';
import {useSlots} from '../patients/useSlots.js';
import {refusalKey} from './describe.js';

/** Sends a form that others will read. `send(text, call)` asks first if the text may name one of her patients. */
export function useSend(onSent) {
  const {t, i18n} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const slots = useSlots();
  const [progress, setProgress] = useState({});

  async function send(text, call) {
    if (mentionsPatient(text, slots) && !(await confirm(t('community.patientQuestion', {returnObjects: true})))) {
      return;
    }
    setProgress({isSending: true});
    const result = await call();
    setProgress({text, failure: result.error && t(refusalKey(result, i18n))});
    if (!result.error && navigation.isFocused()) {
      onSent();
    }
  }

  return {send, progress};
}
