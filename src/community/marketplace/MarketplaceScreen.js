import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../api/useSession.js';
import {Button} from '../../components/Button.js';
import {EmptyState} from '../../components/EmptyState.js';
import {Row} from '../../components/Layout.js';
import {SearchField} from '../../components/SearchField.js';
import {SegmentedControl} from '../../components/SegmentedControl.js';
import {TitleBar} from '../../components/TitleBar.js';
import {CommunityMenu} from '../CommunityMenu.js';
import {useSearch} from '../useSearch.js';
import {categoryOptions} from './describeListing.js';
import {ListingList} from './ListingList.js';
import {useListings} from './useListings.js';

export function MarketplaceScreen({navigation}) {
  const {t} = useTranslation();
  const {isSignedIn} = useSession();
  const {search, searchField} = useSearch();
  const [category, setCategory] = useState('all');
  const params = useMemo(() => ({q: search, ...(category !== 'all' && {category})}), [search, category]);
  const found = useListings(params);
  const categories = [{value: 'all', label: t('marketplace.all')}, ...categoryOptions(t)];
  const emptyKey = search === '' && category === 'all' ? 'marketplace.empty' : 'marketplace.noMatch';

  return (
    <>
      <TitleBar>
        <Row gap={0}>
          {isSignedIn && (
            <Button kind="text" label={t('marketplace.mine.open')} onPress={() => navigation.navigate('MyListings')} />
          )}
          <CommunityMenu navigation={navigation} onRefresh={found.reload} />
        </Row>
      </TitleBar>
      <ListingList
        {...found}
        header={isSignedIn && <SearchField label={t('marketplace.search')} {...searchField} />}
        filters={
          isSignedIn && (
            <SegmentedControl
              label={t('marketplace.category')}
              options={categories}
              value={category}
              onChange={setCategory}
            />
          )
        }
        empty={<EmptyState icon="storefront-outline" {...t(emptyKey, {returnObjects: true})} />}
      />
    </>
  );
}
