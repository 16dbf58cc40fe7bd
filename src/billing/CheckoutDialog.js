import {useTranslation} from 'react-i18next';
import {Dialog} from '../components/Dialog.js';
import {Text} from '../components/Text.js';

const WORTH_A_RETRY = ['failed', 'timedOut'];
// The offer gives way as soon as she has access, so "restored" shows only for a subscription that has ended.
const EXPLAINED = [...WORTH_A_RETRY, 'pending', 'unconfirmed', 'restored', 'nothingToRestore', 'notSaved'];

/** Says why a purchase or a restore unlocked nothing. */
export function CheckoutDialog({action, outcome, onRetry, onClose}) {
  const {t} = useTranslation();
  if (!EXPLAINED.includes(outcome)) {
    return null;
  }

  const buttons = WORTH_A_RETRY.includes(outcome)
    ? {confirmLabel: t('common.retry'), onConfirm: onRetry, cancelLabel: t('common.close'), onCancel: onClose}
    : {confirmLabel: t('common.ok'), onConfirm: onClose};
  return (
    <Dialog title={t(`billing.outcome.${outcome}.title`, {context: action})} {...buttons}>
      <Text>{t(`billing.outcome.${outcome}.text`, {context: action})}</Text>
    </Dialog>
  );
}
