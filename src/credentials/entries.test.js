import fc from 'fast-check';
import {CERTIFICATION_KINDS, LICENSE_TYPES} from '../../common/credentialLimits.js';
import {ceEntrySchema, certificationSchema, licenseSchema} from '../../common/credentialSchemas.js';
import {testCourse, testLicense} from '../../test/credentials.js';
import {currentCycle, cycleProgress, renewLicense, totalHours} from './ceHours.js';
import {readCertification, readCourse, readRenewal, renewalEntry} from './entries.js';
import {addToDate} from './expiry.js';
import {licenseEntry, readLicense} from './licenseEntry.js';

const TODAY = '2027-01-07';
const RENEWED = renewLicense(testLicense(), {renewedOn: TODAY, expiresOn: '2029-08-31'});

const text = (maxLength) => fc.string({unit: 'binary', maxLength, size: 'max'});
const date = fc.integer({min: -2000, max: 2000}).map((days) => addToDate(TODAY, days, 'day'));
const hours = fc.oneof(fc.constantFrom('', '0', '1,5', '-1'), fc.integer({min: 0, max: 600}).map(String));

describe('whatever a form accepts can sync', () => {
  function expectAcceptedToPass(schema, fields, read) {
    const records = fc.sample(fc.record(fields), 300).flatMap((entry) => read(entry).record ?? []);
    expect(records.length).toBeGreaterThan(20);
    expect(records.filter((record) => !schema.safeParse(record).success)).toEqual([]);
  }

  test('a license', () => {
    const fields = {
      state: fc.constant('TX'),
      type: fc.constantFrom(...LICENSE_TYPES),
      numberSuffix: text(3),
      expiresOn: fc.option(date),
      cycleYears: fc.option(fc.integer({min: 1, max: 5})),
      renewedOn: fc.option(date),
      hours,
    };
    expectAcceptedToPass(licenseSchema, fields, (entry) => readLicense(entry, {id: '1'}, TODAY));
  });

  test('a renewal', () => {
    expectAcceptedToPass(licenseSchema, {renewedOn: fc.constant(TODAY), expiresOn: date}, (entry) =>
      readRenewal(entry, testLicense(), TODAY),
    );
  });

  test('a certification', () => {
    const fields = {kind: fc.constantFrom(...CERTIFICATION_KINDS), name: text(30), expiresOn: fc.option(date)};
    expectAcceptedToPass(certificationSchema, fields, (entry) => readCertification(entry, '1'));
  });

  test('a course', () => {
    expectAcceptedToPass(ceEntrySchema, {title: text(120), provider: text(120), hours, date}, (entry) =>
      readCourse(entry, '1', TODAY),
    );
  });
});

test('a pasted title becomes one clean line', () => {
  const entry = {title: ' Sepsis\r\nupdate\u0000\ud83d', provider: '', hours: '1', date: TODAY};
  expect(readCourse(entry, '1', TODAY).record.title).toBe('Sepsis update');
});

test('hours add up exactly', () => {
  expect(totalHours([{hours: 0.1}, {hours: 0.2}])).toBe(0.3);
});

test('a course on the day of a renewal counts for that renewal only', () => {
  const cycles = [...RENEWED.pastCycles, currentCycle(RENEWED)];
  expect(cycles.map((cycle) => cycleProgress(cycle, [testCourse({date: TODAY})]).hours)).toEqual([2, 0]);
});

test("a license can't be renewed twice in a day", () => {
  expect(readRenewal(renewalEntry(RENEWED, TODAY), RENEWED, TODAY).errors).toHaveProperty('renewedOn');
});

test('correcting the renewal date moves the end of the cycle before it', () => {
  const {record} = readLicense({...licenseEntry(RENEWED), renewedOn: '2026-12-01'}, RENEWED, TODAY);
  expect([record.pastCycles[0].endsOn, record.cycleStartsOn]).toEqual(['2026-12-01', '2026-12-02']);
});
