import {screen} from '@testing-library/react-native';
import problems from '../../json/nursingProblems.json' with {type: 'json'};
import {openApp, relaunch, tap, type} from '../../test/app.js';
import {searchProblems} from './carePlan.js';

const NO_FALL = 'Has no fall during the stay';

async function startFallPlan() {
  const phone = await openApp();
  await tap('Library', 'Care Plan Builder', 'New plan');
  await type('Search problems', 'falls');
  await tap('Risk of falling', NO_FALL);
  return phone;
}

test('there are at least 30 different problems', () => {
  expect(new Set(problems.map(({id}) => id)).size).toBeGreaterThanOrEqual(Math.max(30, problems.length));
});

test('every problem has goals and interventions to choose from', () => {
  expect(problems.filter(({goals, interventions}) => goals.length < 2 || interventions.length < 4)).toEqual([]);
});

test('every goal says by when', () => {
  const timeFrame = /hour|day|week|shift|stay|discharge|tonight|tomorrow|morning|next draw/;
  expect(problems.flatMap(({goals}) => goals).filter((goal) => !timeFrame.test(goal))).toEqual([]);
});

test.each([
  ['Impaired gas exchange', 'Low oxygen level'],
  ['ineffective airway clearance', 'Trouble clearing the airway'],
  ['risk for falls', 'Risk of falling'],
  ['decreased cardiac output', 'Weak cardiac output'],
  ['fluid volume deficit', 'Dehydration'],
  ['deficient fluid volume', 'Dehydration'],
  ['excess fluid volume', 'Fluid overload'],
  ['knowledge deficit', 'Needs teaching'],
])('"%s" finds %s first', (query, name) => {
  expect(searchProblems(query)[0].name).toBe(name);
});

test('a copied plan holds what she picked and wrote, and no blank line', async () => {
  const phone = await startFallPlan();
  await tap('Write a goal', 'Write an intervention');
  await type('Intervention 1', 'Sitter overnight');
  await tap('Copy');
  expect(phone.clipboard.text).toBe(
    `Nursing diagnosis: Risk of falling\n\nGoals\n1. ${NO_FALL}\n\nInterventions\n1. Sitter overnight`,
  );
});

test('a goal that she reworded is there when the plan is reopened', async () => {
  const phone = await startFallPlan();
  await type('Goal 1', 'Has no fall tonight');
  await tap('Save');
  await relaunch(phone);
  await tap('Library', 'Care Plan Builder', 'Risk of falling');
  expect(screen.getByLabelText('Goal 1')).toHaveDisplayValue('Has no fall tonight');
});

test('a search with no match offers a blank plan', async () => {
  await openApp();
  await tap('Library', 'Care Plan Builder', 'New plan');
  await type('Search problems', 'zzz');
  await tap('Start a blank plan');
  expect(screen.getByLabelText('Nursing diagnosis')).toHaveDisplayValue('');
});
