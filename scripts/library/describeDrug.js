import {formatNumber} from '../../common/formatDose.js';
import bundledPills from '../../json/library/pill.json' with {type: 'json'};
import {find, findAll, textAt} from './xml.js';

const UNITS = {g: 'g', mg: 'mg', ug: 'mcg', meq: 'mEq', U: 'units', '[iU]': 'units', "[USP'U]": 'units'};
const RELEASES = {
  'EXTENDED RELEASE': 'extended-release',
  'DELAYED RELEASE': 'delayed-release',
  'ORALLY DISINTEGRATING': 'orally disintegrating',
  CHEWABLE: 'chewable',
};
const TALL_MAN = new Map(bundledPills.map(({body}) => body.split(' ')[0]).map((drug) => [drug.toLowerCase(), drug]));

function drugName(ingredient) {
  // ACTIM says that the strength is that of the active moiety, not of its salt.
  const substance = ingredient.attributes.classCode === 'ACTIM' ? 'activeMoiety/activeMoiety/name' : 'name';
  const name = textAt(ingredient, `ingredientSubstance/${substance}`).toLowerCase();
  return name.replace(/[a-z]+/g, (word) => TALL_MAN.get(word) ?? word);
}

function describeIngredient(ingredient) {
  const name = drugName(ingredient);
  const amount = find(ingredient, 'quantity/numerator')?.attributes ?? {};
  const per = find(ingredient, 'quantity/denominator')?.attributes ?? {};
  const isPerPill = Number(per.value) === 1 && (per.unit ?? '1') === '1';
  const isClear = name && isPerPill && Number(amount.value) > 0 && UNITS[amount.unit];
  return isClear ? `${name} ${formatNumber(Number(amount.value))} ${UNITS[amount.unit]}` : null;
}

function describeForm(product) {
  const form = find(product, 'formCode')?.attributes.displayName?.toUpperCase() ?? '';
  const releases = Object.keys(RELEASES).filter((release) => form.includes(release));
  return [...releases.map((release) => RELEASES[release]), form.split(',')[0].toLowerCase()].join(' ');
}

/** "metFORMIN 500 mg extended-release tablet", or null unless each active ingredient has a clear strength. */
export function describeDrug(product) {
  const actives = findAll(product, 'ingredient').filter(({attributes}) => attributes.classCode?.startsWith('ACTI'));
  const ingredients = actives.map(describeIngredient);
  if (ingredients.length === 0 || ingredients.includes(null)) {
    return null;
  }
  return `${ingredients.join(' / ')} ${describeForm(product)}`.trim();
}
