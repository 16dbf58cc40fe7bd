import {i18n} from '../../app/i18n.js';
import {doseFacts} from './doseFacts.js';
import {DOSE_PROBLEMS, solve} from './doseProblems.js';

function problem(id) {
  return DOSE_PROBLEMS.find((candidate) => candidate.id === id);
}

test.each([
  ['dopamine-5-70', '13.1 mL/h'],
  ['heparinRunning-22', '1,100 units/h'],
  ['acetaminophen-15-16', '7.5 mL'],
  ['digoxin-125', '0.5 mL'],
  ['saline-1000-480-15', '31 gtt/min'],
  ['maintenance-25', '65 mL/h'],
])('%s works out to %s', (id, answer) => {
  expect(solve(problem(id)).answer).toBe(answer);
});

test('an answer that she didn’t round is right', () => {
  expect(solve(problem('dopamine-5-70')).isRight(13.125)).toBe(true);
});

test.each([13, 13.2, 131])('%d is wrong for 13.1', (number) => {
  expect(solve(problem('dopamine-5-70')).isRight(number)).toBe(false);
});

test('every problem’s working ends in its answer', () => {
  expect(DOSE_PROBLEMS.map(solve).filter(({working, answer}) => !working.at(-1).sum.endsWith(`= ${answer}`))).toEqual(
    [],
  );
});

test('every problem has its own id', () => {
  expect(new Set(DOSE_PROBLEMS.map(({id}) => id)).size).toBe(DOSE_PROBLEMS.length);
});

test.each([
  ['dopamine-5-70', ['DOPamine 5 mcg/kg/min', '400 mg in 250 mL', '70 kg']],
  ['saline-1000-480-15', ['1,000 mL of 0.9% sodium chloride over 8 h', '15 gtt/mL']],
])('%s tells her all that she needs', (id, facts) => {
  expect(doseFacts(problem(id).inputs, i18n.t).map(({text}) => text)).toEqual(facts);
});
