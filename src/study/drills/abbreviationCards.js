import abbreviations from '../../../json/library/abbr.json' with {type: 'json'};
import {meaningsOf} from '../../library/search/terms.js';

/** A flashcard for each of the Library's abbreviations. */
export function abbreviationCards(t) {
  const question = t('study.flashcard.meaning');
  return abbreviations.map(({id, key, body, doNotUse, writeInstead}) => ({
    id,
    term: key,
    question,
    answers: meaningsOf({body}),
    note: doNotUse && {tone: 'caution', text: t('study.flashcard.doNotUse', {writeInstead})},
  }));
}
