import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CATEGORIES} from '../../../common/community/listing.js';
import {useSession} from '../../api/useSession.js';
import {Button} from '../../components/Button.js';
import {Chips} from '../../components/Chips.js';
import {EmptyState} from '../../components/EmptyState.js';
import {Column, Row} from '../../components/Layout.js';
import {SearchField} from '../../components/SearchField.js';
import {TitleBar} from '../../components/TitleBar.js';
import {CommunityMenu} from '../CommunityMenu.js';
import {useSettledSearch} from '../useSettledSearch.js';
import {ListingList} from './ListingList.js';
import {useListings} from './useListings.js';

export function MarketplaceScreen({navigation}) {
  const {t} = useTranslation();
  const {isSignedIn} = useSession();
  const {search, searchField} = useSettledSearch();
  const [category, setCategory] = useState(null);
  const params = useMemo(() => ({q: search, ...(category && {category})}), [search, category]);
  const found = useListings(params);
  const emptyKey = search === '' && category === null ? 'marketplace.empty' : 'marketplace.noMatch';

  const header = (
    <Row>
      <Column fill>
        <SearchField label={t('marketplace.search')} {...searchField} />
      </Column>
      <Button kind="text" label={t('marketplace.mine.open')} onPress={() => navigation.navigate('MyListings')} />
    </Row>
  );

  return (
    <>
      <TitleBar>
        <CommunityMenu navigation={navigation} onRefresh={found.reload} />
      </TitleBar>
      <ListingList
        {...found}
        header={isSignedIn && header}
        filters={
          isSignedIn && (
            <Chips
              label={t('marketplace.category')}
              anyLabel={t('marketplace.all')}
              values={CATEGORIES}
              labelOf={(choice) => t(`marketplace.categories.${choice}`)}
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
