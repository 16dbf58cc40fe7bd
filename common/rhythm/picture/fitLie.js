import {best, clamp, sum} from '../numbers.js';
import {fitBend, strayAt} from './bend.js';

const SAME_TILT = 0.1;

/** The strong tiles that share the commonest tilt. */
function commonestTilt(tiles) {
  const strongest = [...tiles].sort((a, b) => b.strength - a.strength).slice(0, 60);
  const groups = strongest.map((tile) =>
    strongest.filter(({upright, level}) => Math.hypot(upright - tile.upright, level - tile.level) < SAME_TILT),
  );
  return best(groups, (group) => sum(group.map(({strength}) => strength ** 2)));
}

function middleOf(tiles, key) {
  return sum(tiles.map((tile) => tile[key] * tile.strength ** 2)) / sum(tiles.map((tile) => tile.strength ** 2));
}

/** Maps between the picture and flat paper, on which the grid's lines are level and upright. */
export function* fitLie(tiles, unit) {
  const seeds = commonestTilt(tiles);
  const [middleX, middleY] = [middleOf(seeds, 'x'), middleOf(seeds, 'y')];
  const typical = middleOf(seeds, 'strength');
  const placed = tiles.map((tile) => ({
    ...tile,
    x: (tile.x - middleX) / unit,
    y: (tile.y - middleY) / unit,
    weight: Math.min(1, tile.strength / typical) ** 2,
  }));
  const rows = yield* fitBend(
    placed.map(({x, y, level, weight}) => ({along: x, across: y, slope: level, weight})),
    middleOf(seeds, 'level'),
  );
  const columns = yield* fitBend(
    placed.map(({x, y, upright, weight}) => ({along: y, across: x, slope: upright, weight})),
    middleOf(seeds, 'upright'),
  );

  function toPaper(point) {
    const [x, y] = [(point.x - middleX) / unit, (point.y - middleY) / unit];
    return {u: (x - strayAt(columns.bend, y, x)) * unit, v: (y - strayAt(rows.bend, x, y)) * unit};
  }

  function toPicture(u, v) {
    let x = u / unit;
    let y = v / unit;
    for (let round = 0; round < 5; round++) {
      y = clamp(v / unit + strayAt(rows.bend, x, y), -3, 3);
      x = clamp(u / unit + strayAt(columns.bend, y, x), -3, 3);
    }
    return {x: middleX + x * unit, y: middleY + y * unit};
  }

  const points = placed.map((tile, index) => ({
    ...toPaper(tiles[index]),
    weight: tile.weight,
    fit: rows.agreements[index] * columns.agreements[index],
  }));
  return {toPaper, toPicture, points};
}
