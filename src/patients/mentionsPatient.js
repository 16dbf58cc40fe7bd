import {plainText} from '../../common/plainText.js';

const TITLES = ['mr', 'mrs', 'ms', 'mx', 'miss', 'dr'];

// Runs of letters and runs of digits, without case or accents, so "Rm412" holds 412 and "José's" holds jose.
function wordsOf(text) {
  return plainText(text).match(/\p{L}+|\d+/gu) ?? [];
}

/** The whole name and room, each part of the name but a title or an initial, and the room's number. */
function phrasesThatIdentify({name, room}) {
  return [
    wordsOf(name).join(' '),
    wordsOf(name).join(''),
    wordsOf(room).join(' '),
    ...wordsOf(name).filter((word) => word.length > 1 && !TITLES.includes(word)),
    ...wordsOf(room).filter((word) => /\d/.test(word)),
  ].filter(Boolean);
}

/** Whether the text holds the name or room of any of the slots. */
export function mentionsPatient(text, slots) {
  const words = ` ${wordsOf(text).join(' ')} `;
  return slots.flatMap(phrasesThatIdentify).some((phrase) => words.includes(` ${phrase} `));
}
