// Stage 1. The paper is wherever two families of fine lines cross, and their slopes show how it lies.
import {span, spread} from '../numbers.js';
import {fitLie} from './fitLie.js';
import {lineSlope, TILE} from './lineSlope.js';
import {transposed} from './planes.js';

const MAX_TILES = 280;
const MIN_TILE_SPACING = 70;
const FEWEST_POINTS = 4;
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

function extent(points, key, margin = 0) {
  const values = points.map((point) => point[key]);
  return {first: Math.min(...values) - margin, size: Math.round(span(values) + 2 * margin)};
}

function overlap(one, other) {
  const first = Math.max(one.first, other.first);
  return {first, size: Math.max(1, Math.round(Math.min(one.first + one.size, other.first + other.size) - first))};
}

/** The points that are surely on the grid, and doubtful ones in line with them: glare or curl may hide a strip's end. */
function pointsOnPaper(points) {
  const sure = points.filter(({weight, fit}) => weight * fit > 0.06);
  const across = extent(sure, 'u').size > extent(sure, 'v').size ? 'v' : 'u';
  const {first, size} = extent(sure, across);
  const inLine = points.filter((point) => point[across] >= first && point[across] <= first + size);
  return [...sure, ...inLine.filter(({weight, fit}) => weight > 0.4 || fit > 0.5)];
}

/** The gridded paper as a sheet (see sheet.js), or null. */
export function* findPaper(grey) {
  const spacing = Math.max(MIN_TILE_SPACING, Math.sqrt(grey.data.length / MAX_TILES));
  const tiles = yield* measureTiles(grey, spacing);
  if (tiles.length === 0) {
    return null;
  }
  const {toPaper, toPicture, points} = yield* fitLie(tiles, Math.max(grey.width, grey.height) / 2);
  const onPaper = pointsOnPaper(points);
  if (onPaper.length < FEWEST_POINTS) {
    return null;
  }
  const frame = spread(0, grey.width, 5).flatMap((x) => spread(0, grey.height, 5).map((y) => toPaper({x, y})));
  const [u, v] = ['u', 'v'].map((key) => overlap(extent(onPaper, key, 1.5 * spacing), extent(frame, key)));
  return {width: u.size, height: v.size, toPicture: (x, y) => toPicture(u.first + x, v.first + y)};
}
