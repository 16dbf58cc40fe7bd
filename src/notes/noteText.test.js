import fc from 'fast-check';
import noteTemplates from '../../json/noteTemplates.json' with {type: 'json'};
import {noteText} from './noteText.js';

const note = (templateId, fields) => noteText({templateId, fields});

test('there are at least 10 templates', () => {
  expect(noteTemplates.length).toBeGreaterThanOrEqual(10);
});

describe.each(noteTemplates)('the $name note', ({id, paragraphs}) => {
  const fields = paragraphs.flatMap((paragraph) => paragraph.fields);

  test('says nothing when nothing is filled in', () => {
    expect(note(id, Object.fromEntries(fields.map(({key}) => [key, ' \n'])))).toBe('');
  });

  test('has one whole sentence for each filled field, and no gap for the rest', () => {
    fc.assert(
      fc.property(fc.subarray(fields, {minLength: 1}), (filled) => {
        const text = note(id, Object.fromEntries(filled.map(({key}) => [key, 'XYZ'])));
        expect(text.match(/XYZ/g)).toHaveLength(filled.length);
        expect(text.match(/\./g)).toHaveLength(filled.length);
        expect(text).not.toMatch(/ {2}|\n{3}|^\s|\s$|[{}]/);
      }),
    );
  });
});

test('a heading with nothing under it is left out', () => {
  expect(note('sbar', {concern: 'new chest pain'})).toBe('Situation: New chest pain.');
});

test('several picks read as a list', () => {
  expect(note('fall', {notified: 'The provider, The charge nurse, The family'})).toBe(
    'Notified the provider, the charge nurse and the family.',
  );
});

test('her own full stop isn’t doubled', () => {
  expect(note('fall', {statement: 'I slipped.'})).toBe('Patient stated, “I slipped.”');
});

test('a pain score of 0 is a finding, not a blank', () => {
  expect(note('prn', {pain: '0'})).toBe('Pain rated 0 out of 10.');
});

test.each(['pH 7.21', 'fentaNYL held', '$& <b>'])('%s is written as she typed it', (events) => {
  expect(note('progress', {events})).toBe(`${events}.`);
});
