import {mergeChange} from './merge.js';

const STORED = {
  revision: 5,
  record: {id: 'profile', role: 'np', weightUnit: 'lb'},
  writers: [{writerId: 'a', editCount: 2}],
};

function change(record, fields) {
  return {
    kind: 'profile',
    record: record && {id: 'profile', ...record},
    revision: 5,
    writerId: 'b',
    editCount: 1,
    ...fields,
  };
}

test('an edit that arrives after the same phone’s next one is ignored', () => {
  const late = change({role: 'rn'}, {writerId: 'a', editCount: 1, changedFields: {role: 1}});
  expect(mergeChange(STORED, late)).toBe(STORED);
});

test('of two edits to one field, the later to arrive wins', () => {
  const rival = change({role: 'cnm'}, {revision: 3, changedFields: {role: 1}});
  expect(mergeChange(STORED, rival).record.role).toBe('cnm');
});

test('a field that a phone took away is taken away', () => {
  const removal = change({role: 'np'}, {changedFields: {weightUnit: 1}});
  expect(mergeChange(STORED, removal).record).toStrictEqual({id: 'profile', role: 'np'});
});

test('a phone that is new to a record only fills its gaps', () => {
  const fresh = change({role: 'rn', labUnits: 'si'}, {revision: 0, changedFields: {role: 1, labUnits: 1}});
  expect(mergeChange(STORED, fresh).record).toEqual({...STORED.record, labUnits: 'si'});
});

test('a phone can’t delete a record that it never had', () => {
  expect(mergeChange(STORED, change(null, {revision: 0, changedFields: {}})).record).toEqual(STORED.record);
});

test('a record remembers its last 20 writers', () => {
  const writers = Array.from({length: 20}, (_, index) => ({writerId: `old-${index}`, editCount: 1}));
  const merged = mergeChange({...STORED, writers}, change({role: 'rn'}, {changedFields: {role: 1}}));
  expect(merged.writers).toEqual([...writers.slice(1), {writerId: 'b', editCount: 1}]);
});
