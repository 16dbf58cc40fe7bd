import {withLooks} from './matchers.js';

/** The first `limit` entries whose rows are in every list. */
function entriesInAll(collection, lists, limit) {
  if (lists.some((rows) => rows.length === 0)) {
    return [];
  }
  const listsMatched = new Uint8Array(collection.size);
  lists.forEach((rows, listsBefore) => {
    // The hottest loop of a search. With no JIT, an iterator would take several times as long.
    for (let index = 0; index < rows.length; index += 1) {
      if (listsMatched[rows[index]] === listsBefore) {
        listsMatched[rows[index]] = listsBefore + 1;
      }
    }
  });

  const entries = [];
  let row = listsMatched.indexOf(lists.length);
  while (row !== -1 && entries.length < limit) {
    entries.push(collection.entryAt(row));
    row = listsMatched.indexOf(lists.length, row + 1);
  }
  return entries;
}

export function passesOver(collections, matchers) {
  return matchers.flatMap((match) => collections.map((collection) => ({collection, match})));
}

/** Runs the passes, best first, and stops once it has more than a page. */
export function gather(passes, query, {looks, limit}) {
  const found = new Map();
  for (const {collection, match} of passes) {
    if (found.size > limit) {
      break;
    }
    const lists = [...match(collection, query), ...withLooks(collection, looks)];
    entriesInAll(collection, lists, limit + 1)
      .filter(({id}) => !found.has(id))
      .forEach((entry) => found.set(entry.id, entry));
  }
  return [...found.values()];
}
