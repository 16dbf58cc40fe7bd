import {memo} from 'react';
import {shallow} from 'zustand/shallow';

function withoutTyping(slot) {
  const {values, rowEdits, quickNotes, charted, ...rest} = slot;
  return rest;
}

/** For a component that takes only a `slot`, and shows none of its rows or notes, which save on every keystroke. */
export function memoWhileTyping(Component) {
  return memo(Component, (before, after) => shallow(withoutTyping(before.slot), withoutTyping(after.slot)));
}
