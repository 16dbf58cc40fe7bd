import {looksOf, PILL_COLORS} from '../pillLooks.js';
import {wholeName} from './matchers.js';
import {meaningsOf, nameOf} from './terms.js';

// The "a" of "a fib" is no article.
const ASKING =
  /\b(what('?s| is| are| does)( (an?|the)(?= (?!fib|flutter|line)))?|stands? for|means?(?=\W*$)|(meaning|definition)( of)?|define)\b|\?/g;
const ASKING_FOR_KIND = {
  icd10: /\bicd[ -]?10( codes?)?( for)?\b|\bcodes? for\b|\b(icd )?codes?$/g,
  range: /\b(normal|therapeutic|levels?|ranges?|values?|scores?|scales?)( for| of)?\b/g,
};
const SHAPE_GROUPS = new Map(Object.entries({round: 'round', oval: 'oblong', oblong: 'oblong'}));
const PILL_FORMS = ['pill', 'tablet', 'caplet', 'capsule'];

function without(pattern, text) {
  return text.replace(pattern, ' ').replace(/\s+/g, ' ').trim();
}

function describedPill(text) {
  const words = text.split(' ');
  const colors = words.filter((word) => Object.keys(PILL_COLORS).includes(word));
  const shapes = words.filter((word) => SHAPE_GROUPS.has(word));
  const looks = [
    ...colors.flatMap((color) => looksOf({color})),
    ...shapes.flatMap((shape) => looksOf({shapeGroup: SHAPE_GROUPS.get(shape)})),
  ];
  const marks = words.filter((word) => ![...colors, ...shapes, ...PILL_FORMS].includes(word));
  return looks.length > 0 ? {text: marks.join(' '), kind: 'pill', looks} : null;
}

function askedOfOneKind(text) {
  return Object.entries(ASKING_FOR_KIND)
    .map(([kind, pattern]) => ({kind, text: without(pattern, text)}))
    .find((subject) => subject.text !== text && subject.text !== '');
}

/**
 * What a search may be about, best first, each as {text, kind?, looks?}.
 * "normal potassium" is also about a range, and "white oval L484" about a pill with that look.
 */
export function subjectsOf(typed) {
  const whole = typed.toLowerCase().replaceAll('’', "'");
  const text = without(ASKING, whole) || whole;
  return [askedOfOneKind(text), {text}, describedPill(text)].filter(Boolean);
}

/** The text with each of its abbreviations written out in turn, if it has only one meaning: "hip fracture". */
export function spelledOut(text, abbreviations) {
  const words = text.split(' ');
  return words.flatMap((word, index) => {
    const [rows] = wholeName(abbreviations, {name: nameOf(word)});
    const meanings = rows.map(abbreviations.entryAt).flatMap(meaningsOf);
    return meanings.length === 1 ? words.toSpliced(index, 1, meanings[0]).join(' ') : [];
  });
}
