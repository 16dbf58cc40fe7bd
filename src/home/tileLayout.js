// A layout is what we save: a list of {tileId, visible, order}. It is empty until she edits Home.

function inOrder(layout) {
  return [...layout].sort((a, b) => a.order - b.order);
}

function defaultLayout(tiles, group) {
  return tiles.map((tile) => ({tileId: tile.id, visible: tile.shownFor.includes(group), order: tile.order[group]}));
}

/** Every tile in her order, each with `visible`. Those that her layout lacks come last, as her role group has them. */
export function arrangeTiles(tiles, layout, group) {
  const unplaced = tiles.filter((tile) => !layout.some(({tileId}) => tileId === tile.id));
  return [...inOrder(layout), ...inOrder(defaultLayout(unplaced, group))].flatMap(({tileId, visible}) => {
    const tile = tiles.find(({id}) => id === tileId);
    return tile ? [{...tile, visible}] : [];
  });
}

/** The layout for arranged tiles. A tile that only a newer version knows keeps its place from `previousLayout`. */
export function toLayout(arranged, previousLayout) {
  const layout = arranged.map(({id, visible}) => ({tileId: id, visible}));
  inOrder(previousLayout).forEach((entry, place) => {
    if (!arranged.some(({id}) => id === entry.tileId)) {
      layout.splice(place, 0, entry);
    }
  });
  return layout.map((entry, order) => ({...entry, order}));
}

/** A subscription that ends mid-shift must not lock her out of the patients that she already has. */
export function isTileLocked(tile, {hasAccess, hasPatients}) {
  const isHeldOpen = tile.staysOpenDuringShift && hasPatients;
  return tile.paid && !hasAccess && !isHeldOpen;
}
