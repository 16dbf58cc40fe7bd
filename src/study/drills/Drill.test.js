import {screen} from '@testing-library/react-native';
import {openApp, relaunch, tap, type} from '../../../test/app.js';
import {ROUND_LENGTH} from './schedule.js';

/** Opens a drill with no signal, on a card that is due. */
async function openDrill(title, deck, cardId) {
  const phone = await openApp({studyProgress: [{id: deck, cards: {[cardId]: {level: 2, dueAt: 0}}}]});
  phone.network.setConnection('offline');
  await tap('Study', title);
  return phone;
}

async function answerMaintenanceFor25Kg(text) {
  await openDrill('Dose problems', 'doses', 'maintenance-25');
  await type('Your answer', text);
  await tap('Check');
}

test('a right dose is marked right, however it is typed', async () => {
  await answerMaintenanceFor25Kg(' 65,0 ');
  expect(screen.getByText('Correct')).toBeOnTheScreen();
});

test('a wrong dose shows the answer and the working', async () => {
  await answerMaintenanceFor25Kg('100');
  expect(screen.getByText('Not quite')).toBeOnTheScreen();
  expect(screen.getByText('40 mL/h + 20 mL/h + 5 mL/h = 65 mL/h')).toBeOnTheScreen();
});

test('a typing slip is explained, and isn’t marked wrong', async () => {
  await answerMaintenanceFor25Kg('6..5');
  expect(screen.getByText('Use digits and at most one decimal point.')).toBeOnTheScreen();
  expect(screen.queryByText('Not quite')).toBeNull();
});

test('a missed card comes back at the end of the round', async () => {
  await openDrill('Lab flashcards', 'labs', 'sodium-range');
  await tap('Show answer', 'Missed it');
  for (let card = 1; card < ROUND_LENGTH; card++) {
    await tap('Show answer', 'Knew it');
  }
  await tap('Show answer');
  expect(screen.getByText('136–145 mEq/L')).toBeOnTheScreen();
});

test('a missed card comes back after a restart', async () => {
  const phone = await openApp();
  await tap('Study', 'Abbreviation flashcards', 'Show answer', 'Missed it');
  await relaunch(phone);
  await tap('Study', '1 to review');
  expect(screen.getByText('Missed before')).toBeOnTheScreen();
});
