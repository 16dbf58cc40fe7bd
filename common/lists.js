/** A copy of the list with the item at `from` moved to `to`. */
export function moveItem(list, from, to) {
  return list.toSpliced(from, 1).toSpliced(to, 0, list[from]);
}

/** A copy of the list with the item added if it was missing, and taken out if it was there. */
export function toggleItem(list, item) {
  return list.includes(item) ? list.filter((other) => other !== item) : [...list, item];
}

export function inBatches(list, size) {
  return Array.from({length: Math.ceil(list.length / size)}, (_, at) => list.slice(at * size, (at + 1) * size));
}
