import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDate} from '../../common/time.js';
import {ServerState} from '../api/ServerState.js';
import {ServerStateScreen} from '../api/ServerStateScreen.js';
import {useApi} from '../api/useApi.js';
import {useServerData} from '../api/useServerData.js';
import {Button} from '../components/Button.js';
import {useConfirm} from '../components/Confirm.js';
import {EmptyState} from '../components/EmptyState.js';
import {IconButton} from '../components/IconButton.js';
import {ListCard} from '../components/ListCard.js';
import {ListRow} from '../components/ListRow.js';
import {Notice} from '../components/Notice.js';
import {Screen} from '../components/Screen.js';
import {useServices} from '../services/useServices.js';
import {PASSKEY_PROBLEMS} from './passkeyProblems.js';

const REFUSALS = {
  passkeyExists: {error: 'passkeys.alreadyHere'},
  passkeyRefused: {error: 'passkeys.failed'},
  tooManyPasskeys: {error: 'passkeys.tooMany'},
};

async function addPasskey(api, passkeys) {
  const options = await api.post('/passkeys/options');
  if (options.error) {
    return options;
  }
  const {outcome, credential} = await passkeys.create(options.data);
  return credential ? api.post('/passkeys', {credential, name: passkeys.phoneName()}) : PASSKEY_PROBLEMS[outcome];
}

function PasskeyRow({passkey: {name, createdAt, lastUsedAt}, onRemove}) {
  const {t} = useTranslation();
  const added = formatDate(createdAt);
  return (
    <ListRow
      icon="key-outline"
      title={name}
      detail={lastUsedAt ? t('passkeys.used', {added, used: formatDate(lastUsedAt)}) : t('passkeys.unused', {added})}
      end={<IconButton icon="delete-outline" label={t('passkeys.remove', {name})} onPress={onRemove} />}
    />
  );
}

export function PasskeysScreen() {
  const {t} = useTranslation();
  const {passkeys} = useServices();
  const api = useApi();
  const confirm = useConfirm();
  const {data, error, reload} = useServerData('/passkeys');
  const [lastChange, setLastChange] = useState({});

  async function change(call) {
    setLastChange({isUnderWay: true});
    const result = await call;
    if (!result.error) {
      await reload();
    }
    setLastChange(REFUSALS[result.code] ?? result);
  }

  async function remove({id}) {
    if (await confirm(t('passkeys.removeQuestion', {returnObjects: true}))) {
      await change(api.delete(`/passkeys/${id}`));
    }
  }

  if (!data) {
    return <ServerStateScreen error={error} onRetry={reload} />;
  }

  const footer = (
    <>
      {lastChange.error && <Notice tone="caution" text={t(lastChange.error)} />}
      {passkeys.isSupported() ? (
        <Button
          label={t('passkeys.add')}
          loading={lastChange.isUnderWay}
          onPress={() => change(addPasskey(api, passkeys))}
        />
      ) : (
        <Notice text={t('passkeys.unsupported')} />
      )}
    </>
  );
  return (
    <Screen footer={footer}>
      <ServerState inline error={error} onRetry={reload} />
      {data.passkeys.length > 0 ? (
        <ListCard>
          {data.passkeys.map((passkey) => (
            <PasskeyRow key={passkey.id} passkey={passkey} onRemove={() => remove(passkey)} />
          ))}
        </ListCard>
      ) : (
        <EmptyState icon="key-outline" title={t('passkeys.empty.title')} text={t('passkeys.empty.text')} />
      )}
    </Screen>
  );
}
