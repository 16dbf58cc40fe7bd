import {PILL_COLORS, PILL_SHAPES} from '../../src/library/pillLooks.js';
import {nameOf} from '../../src/library/search/terms.js';
import {describeDrug} from './describeDrug.js';
import {find, findAll, textAt} from './xml.js';

const NO_IMPRINT = /^(|none|na|blank|plain|no(imprint|marking|mark|logo)s?)$/;
// Some labellers write a sentence where the imprint belongs.
const WHERE_IT_IS = /\b(and )?(plain )?on (the )?(one|other|reverse) side( and\b(?! plain))?/gi;

function traitsOf(listing, code) {
  return findAll(listing, 'subjectOf/characteristic').filter((trait) => find(trait, 'code')?.attributes.code === code);
}

function imprintOf(listing) {
  const written = traitsOf(listing, 'SPLIMPRINT').map((trait) => textAt(trait, 'value'));
  return written
    .join(' ')
    .replace(/[;\s]+/g, ' ')
    .replace(WHERE_IT_IS, '')
    .replace(/ +/g, ' ')
    .trim();
}

function looksOf(listing, code, known) {
  const codes = traitsOf(listing, code).map((trait) => find(trait, 'value')?.attributes.code);
  return [...new Set(codes)].flatMap((splCode) => Object.keys(known).filter((name) => known[name].splCode === splCode));
}

function toPill(listing, setId) {
  const key = imprintOf(listing);
  const product = find(listing, 'manufacturedProduct') ?? find(listing, 'partProduct');
  const body = product && describeDrug(product);
  const colors = looksOf(listing, 'SPLCOLOR', PILL_COLORS);
  const [shape] = looksOf(listing, 'SPLSHAPE', PILL_SHAPES);
  if (!body || colors.length === 0 || !shape) {
    return {isIncomplete: true};
  }
  const id = `pill-${nameOf(key)}-${body.toLowerCase().replace(/[^a-z0-9]+/g, '-')}`;
  return {id, kind: 'pill', key, body, colors, shape, aliases: [textAt(product, 'name')], label: setId};
}

/** A label's imprinted products, among them the parts of a kit, such as a pack of contraceptives. */
export function pillsIn(label, setId) {
  return findAll(label, 'component/structuredBody/component/section/subject/manufacturedProduct')
    .flatMap((listing) => [listing, ...findAll(listing, 'manufacturedProduct/part')])
    .filter((listing) => !NO_IMPRINT.test(nameOf(imprintOf(listing))))
    .map((listing) => toPill(listing, setId));
}
