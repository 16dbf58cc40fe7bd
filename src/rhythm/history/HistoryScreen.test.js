import {screen} from '@testing-library/react-native';
import {chooseFromMenu, openApp, tap} from '../../../test/app.js';
import {savedReadings, testRhythmRecord} from '../../../test/rhythm.js';

async function openHistory(...rhythmResults) {
  const phone = await openApp({rhythmResults});
  await tap('Rhythm Reader', 'History');
  return phone;
}

test('an empty history says what will be there', async () => {
  await openHistory();
  expect(screen.getByText(/^No readings yet/)).toBeOnTheScreen();
});

test('the newest reading comes first', async () => {
  await openHistory(
    testRhythmRecord({capturedAt: 1}),
    testRhythmRecord({id: 'second', label: 'aflutter', capturedAt: 2}),
  );
  expect(screen.getAllByText(/^Atrial/).map(({props}) => props.children)).toEqual([
    'Atrial flutter',
    'Atrial fibrillation',
  ]);
});

test('an uncertain reading says so in the list', async () => {
  await openHistory(testRhythmRecord({confidence: 0.3}));
  expect(screen.getByText('Uncertain — review manually')).toBeOnTheScreen();
});

test('a tap opens a reading’s measurements and alternates', async () => {
  await openHistory(testRhythmRecord());
  await tap('Atrial fibrillation');
  expect(screen.getByLabelText('QT: 330 ms')).toBeOnTheScreen();
  expect(screen.getByText('Atrial flutter')).toBeOnTheScreen();
});

test('a deleted reading comes back with Undo', async () => {
  const phone = await openHistory(testRhythmRecord());
  await chooseFromMenu('Actions for Atrial fibrillation', 'Delete');
  expect(await savedReadings(phone)).toEqual([]);
  await tap('Undo');
  expect(await savedReadings(phone)).toEqual([testRhythmRecord()]);
});
