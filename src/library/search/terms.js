// A decimal stays whole, so that "5" never finds 2.5 mg. "50mg" is two words.
const WORD = /\d+\.\d+|\d+(?=mc?g)|[a-z0-9]+/g;
const UNSPOKEN = /[\u0300-\u036f]|['’]|,(?=\d{3})/g;
const FILLERS = ['and', 'for', 'in', 'of', 'or', 'the', 'to'];
const TAKES_A_PLURAL = /^[A-Z]{3,}$/;

function plainText(text) {
  return text.normalize('NFKD').toLowerCase().replace(UNSPOKEN, '').replaceAll('μ', 'u');
}

export function wordsOf(text) {
  return plainText(text).match(WORD) ?? [];
}

/** The words of a search that a match must have, so that "cancer of the lung" finds "lung cancer". */
export function keywordsOf(text) {
  const words = [...new Set(wordsOf(text))];
  return words.filter((word, index) => index === 0 || !FILLERS.includes(word));
}

/** A key, code or imprint with its case, dots and spaces gone: "I50.9" and "i 509" are both "i509". */
export function nameOf(text) {
  return plainText(text).replace(/[^a-z0-9]/g, '');
}

/** An abbreviation's meanings, or a code's everyday names. */
export function meaningsOf({body}) {
  return body ? body.split('; ') : [];
}

// She may start reading a pill on either side.
function readingsOf(imprint) {
  const marks = imprint.split(' ');
  return marks.map((_, start) => [...marks.slice(start), ...marks.slice(0, start)].join(' '));
}

/** Whether the pills found have more to their imprint than she typed. "U 12" is not U 128, and she must be told. */
export function isOnlyPartOfImprints(entries, text) {
  const typed = nameOf(text);
  const imprints = entries.filter(({kind}) => kind === 'pill').flatMap(({key}) => readingsOf(key).map(nameOf));
  return /\d/.test(typed) && imprints.some((imprint) => imprint.startsWith(typed)) && !imprints.includes(typed);
}

function textsOf(entry) {
  const {kind, key, body, code, aliases = [], values = []} = entry;
  switch (kind) {
    case 'abbr':
      return {names: [key, ...aliases, ...(TAKES_A_PLURAL.test(key) ? [`${key}s`] : [])], title: [body], detail: []};
    case 'pill':
      return {names: readingsOf(key), title: [body, ...aliases], detail: []};
    case 'icd10':
      // Only a common code, which has everyday names, is also named by its title. The rest would crowd it out.
      return {names: body ? [code, key, ...meaningsOf(entry)] : [code], title: [key, body], detail: []};
    default:
      return {
        names: [key, ...aliases],
        title: [key, ...aliases],
        detail: [key, ...aliases, body, ...values.map(({label}) => label)],
      };
  }
}

/** What an entry is found by. Codes, imprints and abbreviations are only ever `names`, which allow no typo. */
export function termsOf(entry) {
  const {names, title, detail} = textsOf(entry);
  return {
    names: names.map(nameOf),
    titleWords: wordsOf(title.join(' ')),
    detailWords: wordsOf(detail.join(' ')),
    looks: entry.kind === 'pill' ? [...entry.colors, entry.shape] : [],
  };
}
