import {screen, within} from '@testing-library/react-native';
import {tap, type} from '../../../test/app.js';
import {chooseDrug, openCalculator} from '../../../test/calculators.js';

function rows() {
  return screen.queryAllByRole('listitem').map((row) =>
    within(row)
      .getAllByText(/\w/)
      .map((text) => text.props.children),
  );
}

async function typeRange(start, step, max) {
  await type('Start', start);
  await type('Step', step);
  await type('Maximum', max);
}

beforeEach(async () => {
  await openCalculator('Titration table');
  await chooseDrug('niCARdipine', '20 mg in 200 mL');
});

test('a drug’s listed range fills the table', () => {
  expect(rows()).toEqual([
    ['5 mg/h', '50 mL/h'],
    ['7.5 mg/h', '75 mL/h'],
    ['10 mg/h', '100 mL/h'],
    ['12.5 mg/h', '125 mL/h'],
    ['15 mg/h', '150 mL/h'],
  ]);
});

test('the listed range does not carry over to another unit', async () => {
  await tap('Other unit', 'Per minute', 'Use mg/min');
  expect(screen.getByLabelText('Start')).toHaveDisplayValue('');
});

test('a maximum that no source gives is left for her to type', async () => {
  await tap(/Change drug/, 'Norepinephrine');
  expect(screen.getByLabelText('Maximum')).toHaveDisplayValue('');
});

test('only the rows over the maximum are flagged', async () => {
  await typeRange('15', '5', '20');
  expect(rows()).toEqual([
    ['15 mg/h', '150 mL/h'],
    ['20 mg/h', '200 mL/h', 'Over the maximum'],
  ]);
});

test('more than 200 rows are refused with the reason', async () => {
  await typeRange('5', '0.01', '15');

  expect(screen.getByText(/That makes 1,001 rows, and a table holds at most 200/)).toBeOnTheScreen();
  expect(rows()).toEqual([]);
});
