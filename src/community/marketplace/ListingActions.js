import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useApi} from '../../api/useApi.js';
import {Button} from '../../components/Button.js';
import {useConfirm} from '../../components/Confirm.js';
import {Row} from '../../components/Layout.js';
import {useAnnounce} from '../useAnnounce.js';
import {useBlock} from '../useBlock.js';

/** Closes the listing, unless she left it while the call was on its way. */
function useClose() {
  const navigation = useNavigation();
  return () => navigation.isFocused() && navigation.goBack();
}

export function SoldButton({listing, onChanged}) {
  const {t} = useTranslation();
  const api = useApi();
  const announce = useAnnounce();

  async function change(action, doneKey) {
    announce(await api.post(`/listings/${listing.id}/${action}`), t(doneKey));
    await onChanged();
  }

  if (listing.status === 'sold') {
    return (
      <Button
        kind="outlined"
        label={t('marketplace.listing.relist')}
        onPress={() => change('relist', 'marketplace.listing.relisted')}
      />
    );
  }
  return (
    <Button
      icon="check"
      label={t('marketplace.listing.markSold')}
      onPress={() => change('sold', 'marketplace.listing.markedSold')}
    />
  );
}

export function SellerActions({listing}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const api = useApi();
  const confirm = useConfirm();
  const announce = useAnnounce();
  const close = useClose();

  async function remove() {
    const agreed = await confirm(t('marketplace.listing.removeQuestion', {returnObjects: true}));
    if (agreed && announce(await api.delete(`/listings/${listing.id}`), t('marketplace.listing.removed'))) {
      close();
    }
  }

  return (
    <Row wrap>
      <Button
        kind="text"
        icon="pencil-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('EditListing', {listing})}
      />
      <Button kind="text" icon="delete-outline" label={t('marketplace.listing.remove')} onPress={remove} />
    </Row>
  );
}

export function BuyerActions({listing}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const block = useBlock(useClose());
  const report = () =>
    navigation.navigate('CommunityReport', {kind: 'listing', subjectId: listing.id, name: listing.title});

  return (
    <Row wrap>
      <Button kind="text" icon="flag-outline" label={t('marketplace.listing.report')} onPress={report} />
      <Button
        kind="text"
        icon="cancel"
        label={t('marketplace.listing.blockSeller')}
        onPress={() => block(listing.seller)}
      />
    </Row>
  );
}
