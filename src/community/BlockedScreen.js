import {useTranslation} from 'react-i18next';
import {ServerState} from '../api/ServerState.js';
import {ServerStateScreen} from '../api/ServerStateScreen.js';
import {useApi} from '../api/useApi.js';
import {useServerData} from '../api/useServerData.js';
import {EmptyState} from '../components/EmptyState.js';
import {ListScreen} from '../components/ListScreen.js';
import {nameOf} from './describe.js';
import {PersonCard} from './PersonCard.js';
import {useAnnounce} from './useAnnounce.js';

export function BlockedScreen() {
  const {t} = useTranslation();
  const api = useApi();
  const announce = useAnnounce();
  const {data, error, reload, refresh} = useServerData('/blocks');

  async function unblock(person) {
    announce(await api.delete(`/blocks/${person.id}`), t('community.blocked.unblocked', {name: nameOf(person, t)}));
    await refresh();
  }

  if (!data) {
    return <ServerStateScreen error={error} onRetry={reload} />;
  }
  return (
    <ListScreen
      data={data.people}
      renderItem={({item}) => (
        <PersonCard
          person={item}
          buttons={[{label: t('community.blocked.unblock'), kind: 'outlined', onPress: () => unblock(item)}]}
        />
      )}
      ListHeaderComponent={error && <ServerState inline error={error} onRetry={reload} />}
      ListEmptyComponent={
        <EmptyState icon="account-check-outline" {...t('community.blocked.empty', {returnObjects: true})} />
      }
    />
  );
}
