import {screen} from '@testing-library/react-native';
import {openApp, relaunch, tap, type} from '../../test/app.js';

const BED_IS_LOW = 'The bed is low, with its brakes on';

async function searchFor(text, options) {
  const phone = await openApp(options);
  await tap('Library');
  await type('Search the Library', text);
  return phone;
}

async function tickTheBed() {
  const phone = await searchFor('falls');
  await tap('Fall prevention', BED_IS_LOW);
  return phone;
}

test('a result shows its answer with no tap', async () => {
  await searchFor('npo');
  expect(screen.getByText('nothing by mouth')).toBeOnTheScreen();
});

test('a do-not-use abbreviation says what to write', async () => {
  await searchFor('qd');
  expect(screen.getByText('Do not use. Write daily')).toBeOnTheScreen();
});

test('a pill comes with the warning to confirm it', async () => {
  await searchFor('l 484');
  expect(screen.getByText('acetaminophen 500 mg tablet')).toBeOnTheScreen();
  expect(screen.getByText('The pill set is partial. Confirm a match with pharmacy.')).toBeOnTheScreen();
});

test('part of an imprint is not passed off as a match', async () => {
  await searchFor('norvasc 1');
  expect(screen.getByText(/^No imprint is exactly that/)).toBeOnTheScreen();
});

test('a color leaves out the pills of other colors', async () => {
  await searchFor('a 04');
  await tap('Pills', 'Pink');
  expect(screen.getByText('simvastatin 80 mg tablet')).toBeOnTheScreen();
  expect(screen.queryByText('oxyCODONE 5 mg tablet')).toBeNull();
});

test('a chip that hides every match offers to search everything', async () => {
  await searchFor('npo');
  await tap('Audits', 'Search everything');
  expect(screen.getByText('nothing by mouth')).toBeOnTheScreen();
});

test('a lab shows the adult range from Labs, in her units', async () => {
  await searchFor('potassium', {profile: [{id: 'profile', role: 'rn', labUnits: 'si'}]});
  expect(screen.getByText(/^Adult: 3\.5–5\.\d mmol\/L$/)).toBeOnTheScreen();
});

test('a corrected spelling is owned up to', async () => {
  await searchFor('bananna bag');
  expect(screen.getByText('Nothing has that spelling. These are close.')).toBeOnTheScreen();
});

test('a search with no match says so', async () => {
  await searchFor('qqqqzz');
  expect(screen.getByText('No match')).toBeOnTheScreen();
});

test('an empty search shows what she opened', async () => {
  await searchFor('banana');
  await tap('Banana bag', 'Go back', 'Clear search');
  expect(screen.getByText('Recent')).toBeOnTheScreen();
  expect(screen.getByText('Banana bag')).toBeOnTheScreen();
});

test('a star survives a restart', async () => {
  const phone = await searchFor('banana');
  await tap('Banana bag', 'Star');
  await relaunch(phone);
  await tap('Library');
  expect(screen.getByRole('heading', {name: 'Starred'})).toBeOnTheScreen();
  expect(screen.getByText('Banana bag')).toBeOnTheScreen();
});

test('a starred entry that this build lacks is left out', async () => {
  await searchFor('', {stars: [{id: 'pill-gone-drug', starredAt: 1}]});
  expect(screen.getByText(/^Type an abbreviation/)).toBeOnTheScreen();
});

test('an audit is copied with what is and isn’t checked', async () => {
  const phone = await tickTheBed();
  await tap('Copy audit');
  expect(phone.clipboard.text).toContain(`[x] ${BED_IS_LOW}\n[ ] The call light`);
});

test('an audit’s checks survive a restart', async () => {
  await relaunch(await tickTheBed());
  await tap('Library', 'Fall prevention');
  expect(screen.getByRole('checkbox', {name: BED_IS_LOW})).toBeChecked();
});

test('clearing an audit can be undone', async () => {
  await tickTheBed();
  await tap('Clear');
  expect(screen.getByText('0 of 11 checked')).toBeOnTheScreen();
  await tap('Undo');
  expect(screen.getByText('1 of 11 checked')).toBeOnTheScreen();
});
