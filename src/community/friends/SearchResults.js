import {useTranslation} from 'react-i18next';
import {ServerState} from '../../api/ServerState.js';
import {useServerData} from '../../api/useServerData.js';
import {Badge} from '../../components/Badge.js';
import {EmptyState} from '../../components/EmptyState.js';
import {Column} from '../../components/Layout.js';
import {FriendCard} from './FriendCard.js';
import {LISTS} from './useFriends.js';

export function SearchResults({search, lists, onChanged}) {
  const {t} = useTranslation();
  const {data, error, reload, refresh} = useServerData('/people', {params: {q: search}});
  const refreshBoth = () => Promise.all([onChanged(), refresh()]);

  if (!data) {
    return <ServerState error={error} onRetry={reload} />;
  }
  if (data.people.length === 0) {
    return (
      <EmptyState
        icon="account-search-outline"
        title={t('friends.noMatch.title')}
        text={t('friends.noMatch.text', {search})}
      />
    );
  }
  return (
    <Column gap={12}>
      {data.people.map((person) => {
        const list = LISTS.find((name) => lists[name].some(({id}) => id === person.id));
        return (
          <FriendCard key={person.id} person={person} list={list} onChanged={refreshBoth}>
            {list === 'friends' && <Badge tone="good" icon="check" label={t('friends.isFriend')} />}
          </FriendCard>
        );
      })}
    </Column>
  );
}
