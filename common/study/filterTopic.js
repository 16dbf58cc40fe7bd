import nameRules from '../../json/study/nameRules.json' with {type: 'json'};
import {plainText} from '../plainText.js';
import {isAllowedWord} from './allowlist.js';

export const MAX_TOPIC_LENGTH = 300;

const TITLES = new Set(nameRules.titles);
// Words that are also common names, each with the phrases in which it isn't one.
const ALSO_NAMES = new Map(Object.entries(nameRules.alsoNames));
const WITHOUT_DIGITS = new Map(Object.entries(nameRules.withoutDigits));
const GRADED = ['type', 'stage', 'class', 'grade', 'mobitz'];
const NUMERALS = new Map(Object.entries({1: 'i', 2: 'ii', 3: 'iii', 4: 'iv', 5: 'v', one: 'i', two: 'ii'}));

function wordsOf(text) {
  return plainText(text).match(/[\p{L}\p{N}]+(?:'\p{L}+)*/gu) ?? [];
}

// Initials don't use up a title: "Mr. J. Heart".
function followsTitle(earlier) {
  return TITLES.has(earlier.findLast(({word}) => word.length > 1)?.word);
}

/** Brown and Foley count as names, except in such as "brown urine" and "insert a Foley". */
function isUsedClinically(word, before, next) {
  // The word before may be a first name.
  if (before && !before.sent) {
    return false;
  }
  const phrases = before || next ? [`${before?.word} ${word}`, `${word} ${next}`] : [word];
  return phrases.some((phrase) => ALSO_NAMES.get(word)?.includes(phrase));
}

/** What is sent for a word, or null. "SpO2" and "type 2" keep their meaning without their digits. */
function sendable(word, before, next) {
  const base = word.replace(/'s$/, '');
  if (ALSO_NAMES.has(base)) {
    return isUsedClinically(word, before, next) ? word : null;
  }
  if (NUMERALS.has(word)) {
    return GRADED.includes(before?.sent) ? NUMERALS.get(word) : null;
  }
  return isAllowedWord(base) ? base : (WITHOUT_DIGITS.get(base) ?? null);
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
