import {
  everything,
  knowsWord,
  startOfName,
  wholeName,
  withLooks,
  wordsOfDetail,
  wordsOfTitle,
  wordsWithTypos,
} from './matchers.js';
import {keywordsOf, nameOf} from './terms.js';

export const PAGE_SIZE = 30;
// The longest ICD-10 title fits.
export const LONGEST_QUERY = 250;

// "E 01" is a code, and not the starts of two words.
const SPACED_CODE = /^[a-z]\W+\d\d/i;

/** The first `limit` entries whose rows are in every list. */
function entriesInAll(collection, lists, limit) {
  if (lists.some((rows) => rows.length === 0)) {
    return [];
  }
  const listsMatched = new Uint8Array(collection.size);
  lists.forEach((rows, listsBefore) => {
    // The hottest loop of a search. With no JIT, an iterator would take several times as long.
    for (let index = 0; index < rows.length; index += 1) {
      if (listsMatched[rows[index]] === listsBefore) {
        listsMatched[rows[index]] = listsBefore + 1;
      }
    }
  });

  const entries = [];
  let row = listsMatched.indexOf(lists.length);
  while (row !== -1 && entries.length < limit) {
    entries.push(collection.entryAt(row));
    row = listsMatched.indexOf(lists.length, row + 1);
  }
  return entries;
}

function passesOver(collections, matchers) {
  return matchers.flatMap((match) => collections.map((collection) => ({collection, match})));
}

/** Runs the passes, best first, and stops once it has more than a page. */
function gather(passes, query, {looks, limit}) {
  const found = new Map();
  for (const {collection, match} of passes) {
    if (found.size > limit) {
      break;
    }
    const lists = [...match(collection, query), ...withLooks(collection, looks)];
    entriesInAll(collection, lists, limit + 1)
      .filter(({id}) => !found.has(id))
      .forEach((entry) => found.set(entry.id, entry));
  }
  return [...found.values()];
}

// "D/C" comes before "D&C" when she typed the slash, and both before an entry that only has the alias.
function exactKeysFirst(entries, {text, name}) {
  const exact = entries.filter(({key, code = ''}) => nameOf(key) === name || nameOf(code) === name);
  const asTyped = exact.filter(({key}) => key.toLowerCase() === text.toLowerCase());
  return [...new Set([...asTyped, ...exact, ...entries])];
}

function findMatches(text, {favorites, collections, ...options}) {
  const all = [...favorites, ...collections];
  const query = {text, name: nameOf(text), words: keywordsOf(text)};
  if (query.name === '') {
    return {entries: text === '' ? gather(passesOver(all, [everything]), query, options) : []};
  }
  const partial = SPACED_CODE.test(text) ? [startOfName] : [startOfName, wordsOfTitle, wordsOfDetail];
  const passes = [
    ...passesOver(all, [wholeName]),
    ...passesOver(favorites, partial),
    ...passesOver(collections, partial),
  ];
  const entries = gather(passes, query, options);
  if (entries.length > 0) {
    return {entries: exactKeysFirst(entries, query)};
  }
  // A real word is never corrected: dysphasia is not dysphagia.
  const unknownWords = query.words.filter((word) => !all.some((collection) => knowsWord(collection, word)));
  const correcting = unknownWords.length > 0 ? [wordsWithTypos] : [];
  return {entries: gather(passesOver(all, correcting), {...query, unknownWords}, options), isCorrected: true};
}

/**
 * The best `limit` entries for what she typed, or all of them in order if she typed nothing.
 * `favorites` are collections too, and come before everything but an exact match.
 */
export function search(collections, typed, {favorites = [], kind = null, looks = [], limit = PAGE_SIZE} = {}) {
  const text = typed.trim();
  if (text.length > LONGEST_QUERY) {
    return {error: 'library.tooLong', most: LONGEST_QUERY, entries: []};
  }
  const isWanted = (collection) => kind === null || collection.kind === kind;
  const {entries, isCorrected = false} = findMatches(text, {
    favorites: favorites.filter(isWanted),
    collections: collections.filter(isWanted),
    looks,
    limit,
  });
  return {entries: entries.slice(0, limit), hasMore: entries.length > limit, isCorrected};
}

/** Finds a code or a pill, whose id is its kind and then its name: "icd10-I509", "pill-l484-…". */
export function findById(collection, id) {
  const [rows] = wholeName(collection, {name: nameOf(id.split('-')[1])});
  return rows.map(collection.entryAt).find((entry) => entry.id === id);
}
