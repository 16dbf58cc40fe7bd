import {useTranslation} from 'react-i18next';
import {ListingForm} from './ListingForm.js';

export function EditListingScreen({route}) {
  const {t} = useTranslation();
  const {id, title, priceCents, category, description, contact} = route.params.listing;
  return (
    <ListingForm
      id={id}
      initialEntry={{title, price: (priceCents / 100).toFixed(2), category, description, contact}}
      sendLabel={t('common.save')}
      sentText={t('marketplace.form.saved')}
    />
  );
}
