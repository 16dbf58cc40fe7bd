// Stage 1. The paper is wherever two families of fine lines cross, and their slopes show how it lies.
import {fitBend, strayAt} from './bend.js';
import {lineSlope, TILE} from './lineSlope.js';
import {best, clamp, quantile, spread, sum} from './numbers.js';
import {transposed} from './planes.js';

const MAX_TILES = 280;
const MIN_TILE_SPACING = 68;
const SAME_TILT = 0.1;
const MAX_SKEW = 0.4;

function* measureTiles(grey, spacing) {
  const centres = (length) => {
    const count = Math.max(1, Math.round(length / spacing));
    const margin = Math.max(TILE / 2, length / count / 2);
    return spread(margin, length - margin, count).map(Math.round);
  };
  const tiles = [];
  for (const y of centres(grey.height)) {
    for (const x of centres(grey.width)) {
      const upright = lineSlope(grey, x, y);
      const level = lineSlope(transposed(grey), y, x);
      const strength = Math.min(upright.strength, level.strength);
      if (strength > 0 && Math.abs(upright.slope + level.slope) < MAX_SKEW) {
        tiles.push({x, y, upright: upright.slope, level: level.slope, strength});
      }
      yield;
    }
  }
  return tiles;
}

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
function* fitLie(tiles, unit) {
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

  function toPaper({x, y}) {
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

  const onGrid = placed.filter(({weight}, index) => weight * rows.agreements[index] * columns.agreements[index] > 0.06);
  return {toPicture, gridPoints: onGrid.map(toPaper)};
}

function extent(values, margin) {
  const first = quantile(values, 0) - margin;
  return [first, Math.round(quantile(values, 1) + margin - first)];
}

/** The gridded paper as a sheet (see sheet.js), or null. */
export function* findPaper(grey) {
  const spacing = Math.max(MIN_TILE_SPACING, Math.sqrt(grey.data.length / MAX_TILES));
  const tiles = yield* measureTiles(grey, spacing);
  if (tiles.length === 0) {
    return null;
  }
  const {toPicture, gridPoints} = yield* fitLie(tiles, Math.max(grey.width, grey.height) / 2);
  if (gridPoints.length < 3) {
    return null;
  }
  const [left, width] = extent(
    gridPoints.map(({u}) => u),
    Math.min(1.5 * spacing, grey.width / 2),
  );
  const [top, height] = extent(
    gridPoints.map(({v}) => v),
    Math.min(1.5 * spacing, grey.height / 2),
  );
  return {width, height, toPicture: (x, y) => toPicture(left + x, top + y)};
}
