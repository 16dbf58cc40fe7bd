import nameRules from '../../json/study/nameRules.json' with {type: 'json'};
import {isAllowedWord} from './allowlist.js';

export const MAX_TOPIC_LENGTH = 300;

const TITLES = new Set(nameRules.titles);
const ALSO_NAMES = new Set(nameRules.alsoNames);
const CLINICAL_AFTER_NAME = new Set(nameRules.clinicalAfterName);
const CLINICAL_PAIRS = new Set(nameRules.clinicalPairs);
const WITHOUT_DIGITS = new Map(Object.entries(nameRules.withoutDigits));
const ARTICLES = ['a', 'an', 'the'];
const GRADED = ['type', 'stage', 'class', 'grade', 'mobitz'];
const NUMERALS = new Map(Object.entries({1: 'i', 2: 'ii', 3: 'iii', 4: 'iv', 5: 'v', one: 'i', two: 'ii'}));

function wordsOf(text) {
  const plain = text
    .replace(/[‘’ʼ`´]/g, "'")
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .toLowerCase();
  const words = plain.match(/[\p{L}\p{N}]+(?:'\p{L}+)*/gu) ?? [];
  return words.map((word) => word.replace(/'s$/, ''));
}

// Initials don't use up a title: "Mr. J. Heart".
function followsTitle(earlier) {
  return TITLES.has(earlier.findLast(({word}) => word.length > 1)?.word);
}

/** Brown and Foley count as names, except in such as "brown urine" and "insert a Foley". */
function isUsedClinically(word, before, next) {
  if (before && !before.sent) {
    return false;
  }
  const isAlone = !before && !next;
  return (
    isAlone ||
    ARTICLES.includes(before?.word) ||
    CLINICAL_AFTER_NAME.has(next) ||
    CLINICAL_PAIRS.has(`${before?.word} ${word}`) ||
    CLINICAL_PAIRS.has(`${word} ${next}`)
  );
}

/** What is sent for a word, or null. "SpO2" and "type 2" keep their meaning without their digits. */
function sendable(word, before, next) {
  if (ALSO_NAMES.has(word)) {
    return isUsedClinically(word, before, next) ? word : null;
  }
  if (NUMERALS.has(word)) {
    return GRADED.includes(before?.sent) ? NUMERALS.get(word) : null;
  }
  return isAllowedWord(word) ? word : (WITHOUT_DIGITS.get(word) ?? null);
}

/**
 * Takes names and digits out of what she typed, and gives the `topic` to send and the words that were `dropped`.
 * Only the phone knows her patients, so only it passes `isPatientWord`.
 */
export function filterTopic(text, isPatientWord = () => false) {
  const tooLong = {error: 'study.topic.tooLong', most: MAX_TOPIC_LENGTH};
  if (text.length > MAX_TOPIC_LENGTH) {
    return tooLong;
  }

  const words = wordsOf(text);
  const judged = [];
  words.forEach((word, index) => {
    const isName = TITLES.has(word) || followsTitle(judged) || isPatientWord(word);
    judged.push({word, sent: isName ? null : sendable(word, judged.at(-1), words[index + 1])});
  });

  const topic = judged.flatMap(({sent}) => sent ?? []).join(' ');
  const dropped = judged.filter(({sent}) => !sent).map(({word}) => word);
  return topic.length > MAX_TOPIC_LENGTH ? tooLong : {topic, dropped};
}
