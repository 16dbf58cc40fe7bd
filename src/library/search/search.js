import {gather, passesOver} from './gather.js';
import {
  everything,
  knowsWord,
  startOfName,
  wholeName,
  wordsOfDetail,
  wordsOfTitle,
  wordsWithTypos,
} from './matchers.js';
import {spelledOut, subjectsOf} from './questions.js';
import {keywordsOf, nameOf} from './terms.js';

export const PAGE_SIZE = 30;
// The longest ICD-10 title fits.
const LONGEST_QUERY = 250;

// "E 01" is a code, and not the starts of two words.
const SPACED_CODE = /^[a-z]\W+\d\d/i;

function queryFor(text) {
  return {text, name: nameOf(text), words: keywordsOf(text)};
}

/** A scope is the {favorites, collections, looks, limit} that a search runs in. */
function narrowed(scope, isWanted) {
  return {...scope, favorites: scope.favorites.filter(isWanted), collections: scope.collections.filter(isWanted)};
}

function narrowedTo(scope, {kind, looks = []}) {
  return {...narrowed(scope, (collection) => !kind || collection.kind === kind), looks: [...scope.looks, ...looks]};
}

// "D/C" comes before "D&C" when she typed the slash, and both before an entry that only has the alias.
function exactKeysFirst(entries, {text, name}) {
  const exact = entries.filter(({key, code = ''}) => nameOf(key) === name || nameOf(code) === name);
  const asTyped = exact.filter(({key}) => key.toLowerCase() === text.toLowerCase());
  return [...new Set([...asTyped, ...exact, ...entries])];
}

function findAsSpelled(text, scope) {
  const {favorites, collections} = scope;
  const all = [...favorites, ...collections];
  const query = queryFor(text);
  if (query.name === '') {
    return text === '' ? gather(passesOver(all, [everything]), query, scope) : [];
  }
  const partial = SPACED_CODE.test(text) ? [startOfName] : [startOfName, wordsOfTitle, wordsOfDetail];
  const passes = [
    ...passesOver(all, [wholeName]),
    ...passesOver(favorites, partial),
    ...passesOver(collections, partial),
  ];
  return exactKeysFirst(gather(passes, query, scope), query);
}

function findSpelledOut(text, scope, abbreviations) {
  // "APAP 500" may be an imprint, which never matches loosely.
  const withoutPills = narrowed(scope, ({kind}) => kind !== 'pill');
  return spelledOut(text, abbreviations).flatMap((longer) => findAsSpelled(longer, withoutPills));
}

function findCorrected(text, scope) {
  const all = [...scope.favorites, ...scope.collections];
  const query = queryFor(text);
  // A real word is never corrected: dysphasia is not dysphagia.
  const unknownWords = query.words.filter((word) => !all.some((collection) => knowsWord(collection, word)));
  return unknownWords.length > 0 ? gather(passesOver(all, [wordsWithTypos]), {...query, unknownWords}, scope) : [];
}

function findMatches(subjects, scope, abbreviations) {
  const findBy = (find) => subjects.flatMap((subject) => find(subject.text, narrowedTo(scope, subject), abbreviations));
  const direct = findBy(findAsSpelled);
  const entries = direct.length > 0 ? direct : findBy(findSpelledOut);
  return entries.length > 0 ? {entries, isCorrected: false} : {entries: findBy(findCorrected), isCorrected: true};
}

// The first is kept, since a common code has everyday names that its twin in the full set lacks.
function withoutRepeats(entries) {
  const byId = new Map();
  entries.forEach((entry) => byId.set(entry.id, byId.get(entry.id) ?? entry));
  return [...byId.values()];
}

/**
 * The best `limit` entries for what she typed, or all of them in order if she typed nothing.
 * `favorites` are collections too, and come before everything but an exact match.
 * The result's `plainText` is what she typed without the words that only ask or describe.
 */
export function search(collections, typed, {favorites = [], kind = null, looks = [], limit = PAGE_SIZE} = {}) {
  const text = typed.trim();
  if (text.length > LONGEST_QUERY) {
    return {error: 'library.tooLong', most: LONGEST_QUERY, entries: []};
  }
  const scope = narrowedTo({favorites, collections, looks, limit}, {kind});
  const abbreviations = collections.find((collection) => collection.kind === 'abbr');
  const subjects = subjectsOf(text);
  const {entries, isCorrected} = findMatches(subjects, scope, abbreviations);
  const ranked = subjects.length > 1 ? exactKeysFirst(entries, queryFor(text)) : entries;
  const distinct = withoutRepeats(ranked);
  return {
    entries: distinct.slice(0, limit),
    hasMore: distinct.length > limit,
    isCorrected,
    plainText: subjects.at(-1).text,
  };
}

/** Finds a code or a pill, whose id is its kind and then its name: "icd10-I509", "pill-l484-…". */
export function findById(collection, id) {
  const [rows] = wholeName(collection, {name: nameOf(id.split('-')[1])});
  return rows.map(collection.entryAt).find((entry) => entry.id === id);
}
