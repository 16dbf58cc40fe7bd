import fc from 'fast-check';
import {DAY_MS} from '../../common/time.js';
import bundledTiles from '../../json/tiles.json' with {type: 'json'};
import {SCREENS} from '../app/screens.js';
import {ROLE_GROUPS} from '../onboarding/roles.js';
import {isSheet} from '../patients/isSheet.js';
import {arrangeTiles, isTileLocked, toLayout} from './tileLayout.js';

const SHEETS = {id: 'sheets', shownFor: ['clinician'], order: {clinician: 10, student: 30}};
const LABS = {id: 'labs', shownFor: ['clinician', 'student'], order: {clinician: 20, student: 20}};
const STUDY = {id: 'study', shownFor: ['student'], order: {clinician: 30, student: 10}};
const TILES = [SHEETS, LABS, STUDY];

function layoutOf(...tileIds) {
  return tileIds.map((tileId, order) => ({tileId, visible: true, order}));
}

function shownIds(arranged) {
  return arranged.filter((tile) => tile.visible).map((tile) => tile.id);
}

test('each role group starts with its own tiles, in its own order', () => {
  expect(shownIds(arrangeTiles(TILES, [], 'clinician'))).toEqual(['sheets', 'labs']);
  expect(shownIds(arrangeTiles(TILES, [], 'student'))).toEqual(['study', 'labs']);
});

test('a new tool joins the end of a saved layout', () => {
  expect(shownIds(arrangeTiles(TILES, layoutOf('sheets', 'labs'), 'student'))).toEqual(['sheets', 'labs', 'study']);
});

test('a tile from a newer version is not shown', () => {
  expect(shownIds(arrangeTiles([LABS], layoutOf('future', 'labs'), 'clinician'))).toEqual(['labs']);
});

test('a tile from a newer version keeps its place through an edit', () => {
  const layout = layoutOf('sheets', 'future', 'labs');
  const swapped = arrangeTiles([SHEETS, LABS], layout, 'clinician').reverse();
  expect(toLayout(swapped, layout)).toEqual(layoutOf('labs', 'future', 'sheets'));
});

test('any arrangement comes back as it was saved', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(TILES, {minLength: TILES.length}), fc.subarray(TILES), (ordered, shown) => {
      const arranged = ordered.map((tile) => ({...tile, visible: shown.includes(tile)}));
      expect(arrangeTiles(TILES, toLayout(arranged, layoutOf('labs', 'future')), 'student')).toEqual(arranged);
    }),
  );
});

test('a free tile is never locked', () => {
  expect(isTileLocked({paid: false}, {hasAccess: false, hasPatients: false})).toBe(false);
});

test.each([
  ['never subscribed', false, undefined],
  ['let her subscription lapse long before', false, {periodEnd: DAY_MS}],
  ['lost access after making it', true, {periodEnd: 101 * DAY_MS}],
])('for a nurse who %s, a bare slot holds Brain Sheets open: %s', (_, expected, entitlement) => {
  expect(isSheet({isBare: true, createdAt: 100 * DAY_MS}, entitlement)).toBe(expected);
});

test.each(bundledTiles)('the $title tile opens a screen that exists', (tile) => {
  expect(SCREENS.map(({name}) => name)).toContain(tile.screen);
});

test.each(ROLE_GROUPS)('every tile has a place of its own for the %s group', (group) => {
  const places = bundledTiles.map((tile) => tile.order[group]).filter(Number.isInteger);
  expect(new Set(places).size).toBe(bundledTiles.length);
});
