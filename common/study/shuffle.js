/** A copy of the list in random order. `random` is like Math.random. */
export function shuffle(list, random) {
  return list
    .map((item) => ({item, place: random()}))
    .sort((a, b) => a.place - b.place)
    .map(({item}) => item);
}
