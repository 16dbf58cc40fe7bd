import {MINUTE_MS} from '../../common/time.js';
import {testCertification, testLicense} from '../../test/credentials.js';
import {testDose, testPrn} from '../../test/doses.js';
import {at} from '../../test/timeZones.js';
import {createCode, startCode} from '../codeCards/code.js';
import {give} from '../medTimer/doseEdits.js';
import {openDueTimes} from '../medTimer/schedule.js';
import {planAlarms} from './planAlarms.js';

const NOW = at('10:00');
const EIGHTY_DOSES = Array.from({length: 80}, (_, index) =>
  testDose({id: `dose-${index}`, dueAt: NOW + (index + 1) * 5 * MINUTE_MS}),
);
const THREE_CREDENTIALS = [testLicense(), testCertification(), testCertification({kind: 'ACLS'})];

function timesOf({alarms}, kind) {
  return alarms.filter((alarm) => alarm.kind === kind).map((alarm) => alarm.at);
}

test('doses due in the same minute share one alarm, which opens both', () => {
  const doses = [testDose(), give(testDose({drugName: 'labetalol', reassessMin: 60}), NOW + 40_000)];
  expect(planAlarms({doses}, NOW).alarms).toMatchObject([
    {at: at('11:00'), opens: {params: {doseIds: ['dose-c', 'dose-l']}}},
  ]);
});

test('a given PRN rings for its reassessment and for the end of its cooldown', () => {
  const doses = [give(testPrn({reassessMin: 30}), NOW)];
  expect(timesOf(planAlarms({doses}, NOW), 'dose')).toEqual([at('10:30'), at('14:00')]);
});

test('later repeats ring though an earlier one was missed', () => {
  const doses = [testDose({dueAt: at('08:00'), repeat: {everyMin: 240}})];
  expect(timesOf(planAlarms({doses}, NOW), 'dose').slice(0, 2)).toEqual([at('12:00'), at('16:00')]);
});

test('when every alarm fits, there is no limit to report', () => {
  expect(planAlarms({doses: [testDose()], credentials: THREE_CREDENTIALS}, NOW).setUntil).toEqual({
    dose: null,
    credential: null,
  });
});

describe('with 80 doses and 9 credential alerts', () => {
  const plan = planAlarms({doses: EIGHTY_DOSES.toReversed(), credentials: THREE_CREDENTIALS}, NOW);

  test('every dose up to the reported time is set', () => {
    const covered = EIGHTY_DOSES.map(({dueAt}) => dueAt).filter((dueAt) => dueAt <= plan.setUntil.dose);
    expect(covered).toHaveLength(37);
    expect(timesOf(plan, 'dose')).toEqual(covered);
  });

  test('no credential alert is crowded out', () => {
    expect(timesOf(plan, 'credential')).toHaveLength(9);
  });

  test('only the last dose alarm is marked as the last', () => {
    expect(plan.alarms.filter(({isLast}) => isLast)).toMatchObject([{kind: 'dose', at: plan.setUntil.dose}]);
  });
});

test("a full plan leaves room for the test alarm within Android's 50", () => {
  const credentials = Array.from({length: 20}, (_, index) => testCertification({id: `certification-${index}`}));
  expect(planAlarms({doses: EIGHTY_DOSES, credentials}, NOW).alarms).toHaveLength(49);
});

test('among 80 doses, a frequent repeat rings every time up to the reported limit', () => {
  const frequent = testDose({dueAt: NOW + MINUTE_MS, repeat: {everyMin: 30}});
  const {alarms, setUntil} = planAlarms({doses: [...EIGHTY_DOSES, frequent]}, NOW);
  const rings = alarms.filter(({opens}) => opens.params.doseIds.includes(frequent.id));
  expect(rings.map((alarm) => alarm.at)).toEqual(openDueTimes(frequent, setUntil.dose));
});

test('a running code takes its room from the furthest doses', () => {
  const card = {id: 'arrest', isArrest: true, steps: [{id: 'cpr'}]};
  const codes = [{...startCode(createCode({card}), NOW), id: 'code'}];
  const plan = planAlarms({codes, doses: EIGHTY_DOSES}, NOW);
  expect(timesOf(plan, 'code')[0]).toBe(at('10:02'));
  expect(plan.alarms).toHaveLength(37);
});
