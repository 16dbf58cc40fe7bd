import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from './Confirm.js';

/**
 * Asks before she leaves a form that holds unsaved typing.
 * Returns `leave(go?)` for after a save: it goes back, or runs `go`, without asking, and only once.
 */
export function useLeaveGuard(hasUnsavedTyping) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedTyping, async ({data}) => {
    if (isSaved.current || (await confirm(t('common.discard', {returnObjects: true})))) {
      navigation.dispatch(data.action);
    }
  });

  return (go = navigation.goBack) => {
    if (!isSaved.current) {
      isSaved.current = true;
      go();
    }
  };
}
