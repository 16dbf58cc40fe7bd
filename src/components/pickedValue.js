import {toggleItem} from '../../common/lists.js';

// A pick-list's value is stored as the text that she reads: "Penicillin, Latex, strawberries".

const SEPARATOR = ', ';
// These say that there is nothing to list, so they can't stand beside another answer.
const STANDS_ALONE = ['None', 'NKDA'];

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

function besideOthers(picked, multiple) {
  return multiple ? picked.filter((option) => !STANDS_ALONE.includes(option)) : [];
}

export function pickOption({picked, other}, option, multiple) {
  if (multiple && !STANDS_ALONE.includes(option)) {
    return {picked: toggleItem(besideOthers(picked, multiple), option), other};
  }
  return {picked: picked.includes(option) ? [] : [option], other: ''};
}

export function typeOther({picked}, other, multiple) {
  return {picked: besideOthers(picked, multiple), other};
}
