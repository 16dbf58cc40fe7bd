import {testCourse, testLicense} from '../../test/credentials.js';
import {i18n} from '../app/i18n.js';
import {cePage} from './cePage.js';

function pageWith(course, licenses = [testLicense()]) {
  return cePage({licenses, entries: [testCourse(course)], today: '2027-01-07'}, i18n.t);
}

test('what she typed stays text', () => {
  const page = pageWith({title: '<b>', provider: '<b>'}, [testLicense({numberSuffix: '<b>'})]);
  expect(page.match(/&lt;b&gt;/g)).toHaveLength(3);
  expect(page).not.toContain('<b>');
});

test('a cycle is totalled against its requirement', () => {
  expect(pageWith({hours: 2.5})).toContain('Since Sep 1, 2025: 2.5 of 20 CE hours');
});

test('a course from before any cycle is still listed', () => {
  expect(pageWith({date: '2020-01-01'})).toMatch(/Earlier courses.*Sepsis update/);
});

test('with no license, the courses are still listed', () => {
  expect(pageWith({}, [])).toContain('Sepsis update');
});
