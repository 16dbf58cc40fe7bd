import {useTranslation} from 'react-i18next';
import {ServerState} from '../../api/ServerState.js';
import {ServerStateScreen} from '../../api/ServerStateScreen.js';
import {Card} from '../../components/Card.js';
import {EmptyState} from '../../components/EmptyState.js';
import {Column} from '../../components/Layout.js';
import {ListScreen} from '../../components/ListScreen.js';
import {SearchField} from '../../components/SearchField.js';
import {Section} from '../../components/Section.js';
import {TitleBar} from '../../components/TitleBar.js';
import {CommunityMenu} from '../CommunityMenu.js';
import {CopyRow} from '../CopyRow.js';
import {nameOf} from '../describe.js';
import {HandleNeeded} from '../HandleNeeded.js';
import {usePullToRefresh} from '../usePullToRefresh.js';
import {useSettledSearch} from '../useSettledSearch.js';
import {FriendCard} from './FriendCard.js';
import {SearchResults} from './SearchResults.js';
import {LISTS, useFriends} from './useFriends.js';
import {useShownRole} from './useShownRole.js';

/** A heading for each list that has anyone on it, then its people. */
function toRows(lists) {
  return LISTS.filter((list) => lists[list].length > 0).flatMap((list) => [
    {key: list, list},
    ...lists[list].map((person) => ({key: person.id, list, person})),
  ]);
}

function FriendList({data, error, reload, refresh}) {
  const {t} = useTranslation();
  const {search, searchField} = useSettledSearch();
  const pullToRefresh = usePullToRefresh(reload);
  const isSearching = search !== '';

  function renderRow({item: {list, person}}) {
    if (!person) {
      return <Section title={t(`friends.lists.${list}`, {total: data[list].length})} />;
    }
    return <FriendCard person={person} list={list} onChanged={refresh} />;
  }

  return (
    <ListScreen
      header={<SearchField label={t('friends.search')} {...searchField} />}
      data={isSearching ? [] : toRows(data)}
      renderItem={renderRow}
      ListHeaderComponent={
        isSearching ? null : (
          <Column gap={12}>
            <ServerState inline error={error} onRetry={reload} />
            <Card flush tone="action">
              <CopyRow icon="account-circle-outline" text={nameOf(data.me, t)} detail={t('community.handle.title')} />
            </Card>
          </Column>
        )
      }
      ListEmptyComponent={
        isSearching ? (
          <SearchResults search={search} lists={data} onChanged={refresh} />
        ) : (
          <EmptyState icon="account-multiple-outline" {...t('friends.empty', {returnObjects: true})} />
        )
      }
      {...pullToRefresh}
    />
  );
}

export function FriendsScreen({navigation}) {
  const {t} = useTranslation();
  const friends = useFriends();
  const {data, error, reload} = friends;
  useShownRole(data?.me);

  if (!data) {
    return <ServerStateScreen error={error} onRetry={reload} />;
  }
  const {handle} = data.me;
  const changeHandle = {
    label: t('community.handle.change'),
    icon: 'at',
    onPress: () => navigation.navigate('Handle', {handle}),
  };
  return (
    <>
      <TitleBar>
        <CommunityMenu navigation={navigation} onRefresh={reload} actions={[handle && changeHandle]} />
      </TitleBar>
      {handle ? <FriendList {...friends} /> : <HandleNeeded {...t('friends.welcome', {returnObjects: true})} />}
    </>
  );
}
