import {toggleItem} from '../../common/lists.js';

// A pick-list's value is stored as the text that she reads: "Penicillins, Latex, strawberries".

const SEPARATOR = ', ';
// These say that there is nothing to list, so each rules out every answer but the ones beside it here.
const NOTHING_TO_LIST = new Map([
  ['None', ['None']],
  ['NKDA', ['NKDA', 'Latex', 'Adhesive']],
]);

function rulesOut(option, other) {
  return NOTHING_TO_LIST.has(option) && !NOTHING_TO_LIST.get(option).includes(other);
}

/** Splits a stored value into the options that it names and whatever she typed under "Other…". */
export function splitPicked(value, options, multiple) {
  const parts = multiple ? value.split(SEPARATOR) : [value];
  const firstTyped = parts.findIndex((part) => !options.includes(part));
  const picked = firstTyped === -1 ? parts : parts.slice(0, firstTyped);
  return {picked, other: parts.slice(picked.length).join(SEPARATOR)};
}

export function joinPicked({picked, other}) {
  return [...picked, other.trim()].filter(Boolean).join(SEPARATOR);
}

export function pickOption({picked, other}, option, multiple) {
  if (!multiple) {
    return {picked: [option], other: ''};
  }
  const kept = picked.filter((earlier) => !rulesOut(earlier, option) && !rulesOut(option, earlier));
  return {picked: toggleItem(kept, option), other: NOTHING_TO_LIST.has(option) ? '' : other};
}

export function typeOther({picked}, other, multiple) {
  return {picked: multiple ? picked.filter((option) => !NOTHING_TO_LIST.has(option)) : [], other};
}
