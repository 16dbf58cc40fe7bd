import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState.js';
import {ListingList} from './ListingList.js';
import {useListings} from './useListings.js';

const MINE = {mine: true};

export function MyListingsScreen() {
  const {t} = useTranslation();
  const found = useListings(MINE);
  return (
    <ListingList
      {...found}
      empty={<EmptyState icon="tag-outline" {...t('marketplace.mine.empty', {returnObjects: true})} />}
    />
  );
}
