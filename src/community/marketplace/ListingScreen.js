import {useTranslation} from 'react-i18next';
import {formatDate} from '../../../common/time.js';
import {ServerState} from '../../api/ServerState.js';
import {ServerStateScreen} from '../../api/ServerStateScreen.js';
import {useServerData} from '../../api/useServerData.js';
import {useSession} from '../../api/useSession.js';
import {Badge} from '../../components/Badge.js';
import {Column, Row} from '../../components/Layout.js';
import {ListCard} from '../../components/ListCard.js';
import {ListRow} from '../../components/ListRow.js';
import {MessageScreen} from '../../components/MessageScreen.js';
import {Notice} from '../../components/Notice.js';
import {Screen} from '../../components/Screen.js';
import {Section} from '../../components/Section.js';
import {Text} from '../../components/Text.js';
import {CopyRow} from '../CopyRow.js';
import {nameOf, roleOf} from '../describe.js';
import {categoryOf, priceOf} from './describeListing.js';
import {BuyerActions, SellerActions, SoldButton} from './ListingActions.js';

function Item({listing}) {
  const {t} = useTranslation();
  return (
    <Column>
      <Text variant="result">{priceOf(listing, t)}</Text>
      <Text role="heading" variant="title">
        {listing.title}
      </Text>
      <Row wrap>
        {listing.status === 'sold' && <Badge tone="good" icon="check" label={t('marketplace.sold')} />}
        <Badge {...categoryOf(listing, t)} />
        <Text variant="small" tone="muted">
          {t('marketplace.listing.posted', {date: formatDate(listing.createdAt)})}
        </Text>
      </Row>
      {listing.description !== '' && <Text selectable>{listing.description}</Text>}
    </Column>
  );
}

export function ListingScreen({route}) {
  const {t} = useTranslation();
  const {userId} = useSession();
  const {data: listing, error, code, reload, refresh} = useServerData(`/listings/${route.params.id}`);

  if (code === 'noSuchListing') {
    return (
      <MessageScreen
        icon="tag-off-outline"
        title={t('community.refusals.noSuchListing')}
        text={t('marketplace.listing.gone')}
      />
    );
  }
  if (!listing) {
    return <ServerStateScreen error={error} onRetry={reload} />;
  }
  const isHers = listing.seller.id === userId;
  return (
    <Screen footer={isHers && <SoldButton listing={listing} onChanged={refresh} />}>
      <ServerState inline error={error} onRetry={reload} />
      <Item listing={listing} />
      <Section title={t('marketplace.listing.seller')}>
        <ListCard>
          <ListRow icon="account-circle-outline" title={nameOf(listing.seller, t)} detail={roleOf(listing.seller)} />
          <CopyRow icon="message-text-outline" text={listing.contact} detail={t('marketplace.listing.contact')} />
        </ListCard>
      </Section>
      {!isHers && <Notice text={t('community.rules.money.detail')} />}
      {isHers ? <SellerActions listing={listing} /> : <BuyerActions listing={listing} />}
    </Screen>
  );
}
