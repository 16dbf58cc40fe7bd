import Papa from 'papaparse';
import {testCourse} from '../../test/credentials.js';
import {i18n} from '../app/i18n.js';
import {ceCsv} from './ceCsv.js';

function titleAsRead(title) {
  return Papa.parse(ceCsv([testCourse({title})], i18n.t), {header: true}).data[0].Course;
}

test.each(['=1+1', '+1', '-1+2', '@SUM(A1)', '=1+1\nmore'])('the title %j stays text in a spreadsheet', (title) => {
  expect(titleAsRead(title)).toBe(`'${title}`);
});

test.each(['<b>', 'Pain, "acute"', 'Éthique'])('the title %j comes back as typed', (title) => {
  expect(titleAsRead(title)).toBe(title);
});
