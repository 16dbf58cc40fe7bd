import {act, screen, within} from '@testing-library/react-native';
import {DeviceEventEmitter, ScrollView} from 'react-native';
import {openApp, tap, type} from '../../test/app.js';
import {holdClockTicks} from '../../test/clockTicks.js';
import {testSlot} from '../../test/patients.js';

beforeEach(() => {
  holdClockTicks();
});

async function openCard(title, options) {
  const phone = await openApp({paid: false, ...options});
  await tap('Code Cards', title);
  return phone;
}

test('a free user is at the first step of an adult arrest in 2 taps from Home', async () => {
  await openCard('Adult cardiac arrest');
  expect(screen.getByText('Start CPR')).toBeOnTheScreen();
});

test('a decision branches', async () => {
  await openCard('Adult cardiac arrest');
  await tap('Next', 'Not shockable');
  expect(screen.getByText('EPINEPHrine now, and CPR for 2 min')).toBeOnTheScreen();
});

test('reading a card starts no code', async () => {
  await openCard('Adult cardiac arrest');
  await tap('Next', 'Shockable', 'Go back');
  expect(screen.queryByText(/is running/)).toBeNull();
});

test('an impossible weight leaves the dose per kg showing, and asks for the weight', async () => {
  await openCard('Child cardiac arrest');
  await type('Weight', '800');
  await tap('Next', 'Not shockable');
  expect(screen.getByText('0.01 mg/kg')).toBeOnTheScreen();
  expect(screen.getByText('Enter a weight to work this out.')).toBeOnTheScreen();
});

test('a patient’s weight gives the volume, with its strength beside it', async () => {
  await openCard('Child cardiac arrest', {slots: [testSlot({weightKg: 14})]});
  await tap('Patient A', 'Next', 'Not shockable');
  expect(screen.getByText('1.4 mL of 0.1 mg/mL')).toBeOnTheScreen();
});

test('one patient’s weight never stays under another’s name', async () => {
  await openCard('Child cardiac arrest', {slots: [testSlot({weightKg: 14}), testSlot({letter: 'B'})]});
  await tap('Patient A', 'Patient B');
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('');
});

test('the weight follows her when one card leads to another', async () => {
  await openCard('Child bradycardia');
  await type('Weight', '14');
  await tap('Next', 'No pulse', 'Next', 'Shockable');
  expect(screen.getByText('28 J')).toBeOnTheScreen();
});

test.each(['Stroke', 'STEMI'])('%s says that it is for adults', async (title) => {
  await openCard(title);
  expect(screen.getByText('For adults')).toBeOnTheScreen();
});

test('an adult dose for a known child is questioned', async () => {
  await openCard('Sepsis', {slots: [testSlot({weightKg: 20, age: {value: 6, unit: 'years'}})]});
  await tap('Adult', 'Next', 'Shock, or probable sepsis', 'Next', 'Patient A');
  expect(screen.getByText('This is for adults, and Patient A is a child.')).toBeOnTheScreen();
});

test('a step’s timer keeps running on the next step', async () => {
  const {clock} = await openCard('STEMI');
  await tap('Start 10:00 timer');
  clock.advance(65_000);
  await tap('Next');
  expect(screen.getByLabelText('ECG read: 8:55')).toBeOnTheScreen();
});

test('the metronome beats until the pulse is back', async () => {
  const {metronome} = await openCard('Adult cardiac arrest');
  await tap('Metronome', 'Start code');
  expect(metronome.beatsPerMinute).toBe(110);
  await tap('Log ROSC');
  expect(metronome.beatsPerMinute).toBeNull();
});

test('the screen stays awake until the last card closes', async () => {
  const {keepAwake} = await openCard('Adult bradycardia');
  await tap('Next', 'No pulse', 'Go back');
  expect(keepAwake.isOn).toBe(true);
  await tap('Go back');
  expect(keepAwake.isOn).toBe(false);
});

test('when the keyboard leaves little room, the clocks scroll with the step', async () => {
  const scrollingClocks = () => within(screen.UNSAFE_getAllByType(ScrollView).at(-1)).queryAllByRole('timer');
  await openCard('Child cardiac arrest');
  await tap('Start code');
  expect(scrollingClocks()).toHaveLength(0);
  act(() => DeviceEventEmitter.emit('keyboardDidShow', {endCoordinates: {height: 700}}));
  expect(scrollingClocks()).toHaveLength(3);
});
