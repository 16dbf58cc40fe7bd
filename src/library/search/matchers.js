// A matcher gives lists of a collection's rows. An entry matches when it is in every list.
import {rowsIn, spanEqualTo, spanStartingWith} from './termTable.js';
import {spansCloseTo} from './typos.js';

const NO_MATCH = [[]];
const STARTS_LIKE_A_DRUG = /^[a-z]{3,}$/;

export function everything() {
  return [];
}

export function wholeName(collection, {name}) {
  const {names} = collection.tables();
  return [rowsIn(names, spanEqualTo(names, name))];
}

export function startOfName(collection, {name}) {
  const {names} = collection.tables();
  return [rowsIn(names, spanStartingWith(names, name))];
}

function rowsOfEach(table, spansOfEachWord) {
  const isEveryWordKnown = spansOfEachWord.every((spans) => spans.some(([from, to]) => from < to));
  return isEveryWordKnown ? spansOfEachWord.map((spans) => rowsIn(table, ...spans)) : NO_MATCH;
}

function startsOfWords(table, words) {
  return rowsOfEach(
    table,
    words.map((word) => [spanStartingWith(table, word)]),
  );
}

function mayBeAnImprint(collection, {name, words}) {
  return collection.kind === 'pill' && (/\d/.test(name) || !STARTS_LIKE_A_DRUG.test(words[0]));
}

// "M 30" must not find morphine 30 mg, so a strength counts only after a drug's whole name.
function drugAndStrength(table, words) {
  const [drug, ...rest] = words;
  return STARTS_LIKE_A_DRUG.test(drug)
    ? rowsOfEach(table, [[spanEqualTo(table, drug)], ...rest.map((word) => [spanStartingWith(table, word)])])
    : NO_MATCH;
}

export function wordsOfTitle(collection, query) {
  const match = mayBeAnImprint(collection, query) ? drugAndStrength : startsOfWords;
  return match(collection.tables().titleWords, query.words);
}

export function wordsOfDetail(collection, {words}) {
  return startsOfWords(collection.tables().detailWords, words);
}

export function wordsWithTypos(collection, query) {
  if (mayBeAnImprint(collection, query)) {
    return NO_MATCH;
  }
  const {titleWords} = collection.tables();
  const spansOf = (word) =>
    query.unknownWords.includes(word) ? spansCloseTo(titleWords, word) : [spanStartingWith(titleWords, word)];
  return rowsOfEach(titleWords, query.words.map(spansOf));
}

export function knowsWord(collection, word) {
  const [from, to] = spanStartingWith(collection.tables().titleWords, word);
  return from < to;
}

/** `looks` is a list of choices, such as [['white'], ['oval', 'capsule']]. A pill must have one look from each. */
export function withLooks(collection, looks) {
  const table = collection.tables().looks;
  return looks.map((choice) => rowsIn(table, ...choice.map((look) => spanEqualTo(table, look))));
}
