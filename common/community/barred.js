import barredWords from '../../json/barredWords.json' with {type: 'json'};
import {plainText} from '../plainText.js';

const RECORD_NUMBER = /\b(mrn|dob|ssn|date of birth|medical record( number)?)\W{0,3}\d|\b\d{3}-\d{2}-\d{4}\b/i;

/** Whole words, so that a surname which holds a barred word passes. "NightNurse" is also read as two. */
function wordsOf(text) {
  return plainText(`${text} ${text.replace(/([a-z])([A-Z])/g, '$1 $2')}`).match(/[a-z]+/g) ?? [];
}

/** A zod check that refuses the words of one list in barredWords.json. */
export function withoutWords(listName) {
  const barred = new Set(barredWords[listName].flatMap((word) => [word, `${word}s`]));
  return (text, context) => {
    const word = wordsOf(text).find((one) => barred.has(one));
    if (word) {
      context.addIssue({
        code: 'custom',
        message: `The word "${word}" is not allowed`,
        params: {error: `community.barred.${listName}`, word},
      });
    }
  };
}

export function withoutRecordNumbers(text, context) {
  if (RECORD_NUMBER.test(text)) {
    context.addIssue({
      code: 'custom',
      message: 'Patient information is not allowed',
      params: {error: 'community.barred.patient'},
    });
  }
}
