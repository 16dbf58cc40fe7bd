import panels from '../../json/labPanels.json' with {type: 'json'};
import sources from '../../json/labSources.json' with {type: 'json'};
import {BUNDLED_ANALYTES} from './analytes.js';

const analytes = Object.values(BUNDLED_ANALYTES);

test('there are at least 70 analytes', () => {
  expect(analytes.length).toBeGreaterThanOrEqual(70);
});

test('the panels list every analyte and no unknown one', () => {
  expect(new Set(panels.flatMap((panel) => panel.analyteIds))).toEqual(new Set(Object.keys(BUNDLED_ANALYTES)));
});

test('every band names a listed source or says that it has none', () => {
  const cited = analytes.flatMap((analyte) => [...analyte.ranges, ...analyte.critical]).map((band) => band.source);
  expect(new Set(cited)).toEqual(new Set([...Object.keys(sources), null]));
});

test('ranges by sex come in pairs with the same ages, unit and source', () => {
  function bandsOf(sex) {
    return analytes.flatMap(({id, ranges}) =>
      ranges.filter((band) => band.sex === sex).map(({from, until, unit, source}) => ({id, from, until, unit, source})),
    );
  }
  expect(bandsOf('f')).toEqual(bandsOf('m'));
});

test('no text needs a character that the font lacks', () => {
  expect(JSON.stringify([analytes, panels, sources])).not.toMatch(/[\u00b5\u2070-\u209f\u2190-\u21ffαβ]/);
});
