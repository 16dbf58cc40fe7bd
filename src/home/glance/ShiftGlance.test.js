import {screen} from '@testing-library/react-native';
import {findControl, openApp, setAppState, tap} from '../../../test/app.js';
import {testDose} from '../../../test/doses.js';
import {testPotassium} from '../../../test/labs.js';
import {testSlot} from '../../../test/patients.js';
import {at} from '../../../test/timeZones.js';

const SIX_OVERDUE = ['a', 'b', 'c', 'd', 'e', 'f'].map((name) =>
  testDose({drugName: `${name}-drug`, dueAt: at('09:00')}),
);

test('with no patients, there is no glance', async () => {
  await openApp();
  expect(screen.queryByText('At a glance')).toBeNull();
});

test('a quiet shift says so', async () => {
  await openApp({slots: [testSlot()]});
  expect(screen.getByText('No dose is due, and no lab is critical.')).toBeOnTheScreen();
});

test('Home shows what is due next, and for whom, with no tap', async () => {
  await openApp({slots: [testSlot({room: '412'})], doses: [testDose()]});
  expect(await findControl('cefepime')).toHaveTextContent(/Room 412 · Patient A.*Due next.*Today 11:00/);
});

test('a dose turns overdue as time passes', async () => {
  const {clock} = await openApp({slots: [testSlot()], doses: [testDose()]});
  clock.set(at('11:30'));
  await setAppState('active');
  expect(await findControl('cefepime')).toHaveTextContent(/Overdue/);
});

test('two taps mark that dose given', async () => {
  await openApp({slots: [testSlot()], doses: [testDose()]});
  await tap('cefepime', 'Mark given: cefepime');
  expect(screen.getByText('Given Today 10:00')).toBeOnTheScreen();
});

test('a critical lab is a tap from its own patient', async () => {
  await openApp({slots: [testSlot({weightKg: 80}), testSlot({letter: 'B', weightKg: 55, labs: [testPotassium(6.8)]})]});
  await tap('K 6.8 mEq/L');
  expect(await findControl('Weight')).toHaveTextContent(/55 kg/);
});

test('what doesn’t fit on Home is counted by kind', async () => {
  await openApp({slots: [testSlot()], doses: SIX_OVERDUE});
  expect(await findControl('2 more')).toHaveTextContent(/2 overdue/);
});

test('a tap lists what doesn’t fit on Home', async () => {
  await openApp({slots: [testSlot()], doses: SIX_OVERDUE});
  await tap('2 more');
  expect(screen.getAllByText('Overdue')).toHaveLength(6);
});

test('Code Cards stay a tap away during a shift, wherever their tile is', async () => {
  await openApp({
    slots: [testSlot()],
    tiles: [{id: 'tiles', tiles: [{tileId: 'codeCards', visible: false, order: 0}]}],
  });
  await tap('Code Cards');
  expect(screen.getAllByText(/ACLS/)).not.toEqual([]);
});

test('a free user’s dose leads to that patient in the Med Timer', async () => {
  await openApp({paid: false, slots: [testSlot({isBare: true})], doses: [testDose()]});
  await tap('cefepime');
  expect(screen.getByRole('radio', {name: 'Patient A'})).toBeChecked();
});

test('a free user isn’t offered report', async () => {
  await openApp({paid: false, slots: [testSlot({isBare: true})]});
  expect(screen.queryByText('Give report')).toBeNull();
});
