import {act, screen} from '@testing-library/react-native';
import bundledTiles from '../../json/tiles.json' with {type: 'json'};
import {findControl, openApp, relaunch, tap} from '../../test/app.js';
import {testSlot} from '../../test/patients.js';

const LOCKED = 'Locked. Opens the subscription plans.';

function titles(tiles) {
  return tiles.map((tile) => tile.props.accessibilityLabel);
}

function shownTiles() {
  return titles(screen.queryAllByRole('button', {name: /^(Brain Sheets|Calculators|Labs)$/}));
}

test.each([
  ['rn', ['Brain Sheets', 'Calculators', 'Labs']],
  ['cna', ['Brain Sheets', 'Labs']],
  ['studentRn', ['Labs', 'Calculators', 'Brain Sheets']],
])('the role %s starts with its default tiles', async (role, expected) => {
  await openApp({role});
  expect(shownTiles()).toEqual(expected);
});

test('a subscriber sees no locks', async () => {
  await openApp();
  expect(screen.queryAllByHintText(LOCKED)).toHaveLength(0);
});

test('paid tiles carry a lock for a free user', async () => {
  await openApp({paid: false});
  expect(titles(screen.getAllByHintText(LOCKED))).toEqual(
    expect.arrayContaining(['Brain Sheets', 'Calculators', 'Labs']),
  );
});

test('her patients stay in reach when a subscription ends mid-shift', async () => {
  await openApp({paid: false, slots: [testSlot()]});
  await tap('Brain Sheets');
  expect(await findControl('Patient A')).toBeOnTheScreen();
});

test('a hidden tile stays hidden after a relaunch', async () => {
  const phone = await openApp();
  await tap('Edit Home', 'Calculators');
  await relaunch(phone);
  expect(shownTiles()).toEqual(['Brain Sheets', 'Labs']);
});

test('she can show a tile that her role leaves out', async () => {
  await openApp({role: 'cna'});
  await tap('Edit Home', 'Calculators', 'Done');
  expect(shownTiles()).toContain('Calculators');
});

test('a drag reorders the tiles', async () => {
  await openApp();
  await tap('Edit Home');
  const {data, onDragEnd} = screen.UNSAFE_getByProps({customHandle: true}).props;
  await act(() => onDragEnd({data: data.toReversed()}));
  await tap('Done');
  expect(shownTiles()).toEqual(['Labs', 'Calculators', 'Brain Sheets']);
});

test('the arrows reorder the tiles without a drag', async () => {
  await openApp();
  await tap('Edit Home', 'Move Calculators up', 'Move Brain Sheets down', 'Done');
  expect(shownTiles()).toEqual(['Calculators', 'Brain Sheets', 'Labs']);
});

test("reset brings back her role's default", async () => {
  await openApp();
  await tap('Edit Home', 'Calculators', 'Move Labs up', "Reset to my role's default", 'Done');
  expect(shownTiles()).toEqual(['Brain Sheets', 'Calculators', 'Labs']);
});

test('a reset can be undone', async () => {
  await openApp();
  await tap('Edit Home', 'Calculators', "Reset to my role's default", 'Undo', 'Done');
  expect(shownTiles()).toEqual(['Brain Sheets', 'Labs']);
});

test('with every tile hidden, Home offers the way back', async () => {
  const hidden = bundledTiles.map((tile, order) => ({tileId: tile.id, visible: false, order}));
  await openApp({tiles: [{id: 'tiles', tiles: hidden}]});
  await tap('Choose tools', 'Labs', 'Done');
  expect(shownTiles()).toEqual(['Labs']);
});

test('a crash in the glance says what is missing, and leaves the tiles', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  await openApp({slots: [testSlot({labs: null})]});
  logError.mockRestore();
  expect(screen.getByText(/can’t show what is due or critical/)).toBeOnTheScreen();
  expect(shownTiles()).toEqual(['Brain Sheets', 'Calculators', 'Labs']);
});
