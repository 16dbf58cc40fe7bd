import {CATEGORIES} from '../../../common/community/listing.js';
import {formatPrice} from '../../../common/community/price.js';

const CATEGORY_ICONS = {
  scrubs: 'tshirt-v-outline',
  shoes: 'shoe-sneaker',
  gear: 'stethoscope',
  books: 'book-open-variant',
  other: 'tag-outline',
};

export function priceOf({priceCents}, t) {
  return priceCents === 0 ? t('marketplace.price.free') : formatPrice(priceCents);
}

export function categoryOptions(t) {
  return CATEGORIES.map((value) => ({value, label: t(`marketplace.categories.${value}`)}));
}

/** A category that only a newer version knows is shown as Other. */
export function categoryOf(listing, t) {
  const category = CATEGORIES.includes(listing.category) ? listing.category : 'other';
  return {icon: CATEGORY_ICONS[category], label: t(`marketplace.categories.${category}`)};
}
