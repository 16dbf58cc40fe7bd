import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useDatabase, useStores} from '../storage/useStores.js';
import {Button} from './Button.js';
import {useConfirm} from './Confirm.js';
import {Loading} from './Loading.js';
import {MessageScreen} from './MessageScreen.js';

const ICONS = {unreadable: 'database-alert-outline', keyLost: 'key-remove', tooNew: 'update'};

function StorageProblem({status}) {
  const {t} = useTranslation();
  const database = useDatabase();
  const confirm = useConfirm();

  async function startFresh() {
    if (await confirm(t('storage.startFreshQuestion', {returnObjects: true}))) {
      await database.startFresh();
    }
  }

  return (
    <MessageScreen
      icon={ICONS[status]}
      title={t(`storage.${status}.title`)}
      text={t(`storage.${status}.text`)}
      action={status !== 'tooNew' && {label: t('common.retry'), onPress: database.open}}
    >
      {status === 'keyLost' && <Button kind="outlined" label={t('storage.startFresh')} onPress={startFresh} />}
    </MessageScreen>
  );
}

function KindGate({kind, children}) {
  const status = useStore(useStores()[kind], (state) => state.status);
  if (status === 'loading') {
    return <Loading />;
  }
  return status === 'ready' ? children : <StorageProblem status={status} />;
}

/** Shows its children once the stored `kinds` are open, so that unread data never looks like no data. */
export function StorageGate({kinds, children}) {
  return kinds.reduceRight((inner, kind) => <KindGate kind={kind}>{inner}</KindGate>, children);
}
