import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ServerState} from '../../api/ServerState.js';
import {Button} from '../../components/Button.js';
import {Column} from '../../components/Layout.js';
import {ListScreen} from '../../components/ListScreen.js';
import {usePullToRefresh} from '../usePullToRefresh.js';
import {ListingCard} from './ListingCard.js';

function renderListing({item}) {
  return <ListingCard listing={item} />;
}

function MoreListings({more, onRetry}) {
  const {t} = useTranslation();
  if (more.error) {
    return <ServerState inline error={more.error} onRetry={onRetry} />;
  }
  return <Button kind="text" label={t('marketplace.more')} loading={more.isLoading} onPress={more.load} />;
}

/** A screen of what `useListings` gives. `header` is pinned, and `filters` scroll away. */
export function ListingList({listings, error, reload, more, header, filters, empty}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const pullToRefresh = usePullToRefresh(reload);

  return (
    <ListScreen
      header={header}
      add={!error && {label: t('marketplace.sell'), onPress: () => navigation.navigate('NewListing')}}
      data={listings ?? []}
      renderItem={renderListing}
      onEndReached={more?.load}
      ListHeaderComponent={
        <Column gap={12}>
          {filters}
          {listings && <ServerState inline error={error} onRetry={reload} />}
        </Column>
      }
      ListEmptyComponent={listings ? empty : <ServerState error={error} onRetry={reload} />}
      ListFooterComponent={more && <MoreListings more={more} onRetry={reload} />}
      {...pullToRefresh}
    />
  );
}
