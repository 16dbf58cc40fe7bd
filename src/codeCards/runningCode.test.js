import {act, screen} from '@testing-library/react-native';
import {SECOND_MS} from '../../common/time.js';
import {launch, openApp, relaunch, setAppState, settle, tap, type} from '../../test/app.js';
import {holdClockTicks} from '../../test/clockTicks.js';
import {testSlot} from '../../test/patients.js';
import {setUpPhone} from '../../test/phone.js';

const RETURN = 'Return to Adult cardiac arrest';

beforeEach(() => {
  holdClockTicks();
});

async function startArrest() {
  const phone = await openApp();
  await tap('Code Cards', 'Adult cardiac arrest', 'Start code');
  return phone;
}

async function wait(phone, seconds) {
  phone.clock.advance(seconds * SECOND_MS);
  await setAppState('active');
}

function clocks() {
  return screen.getAllByRole('timer').map((clock) => clock.props['aria-label']);
}

test('after the app is killed, Home leads back to the same step and the true times', async () => {
  const phone = await startArrest();
  await wait(phone, 30);
  await tap('Next', 'Not shockable', 'Log EPINEPHrine');
  phone.clock.advance(45 * SECOND_MS);
  await relaunch(phone);
  await tap(RETURN);
  expect(screen.getByText('EPINEPHrine now, and CPR for 2 min')).toBeOnTheScreen();
  expect(clocks()).toEqual(['Total: 1:15', 'CPR cycle: 1:15', 'Since epi: 0:45']);
});

test('a clock that is due says so in words', async () => {
  const phone = await startArrest();
  await tap('Log EPINEPHrine');
  await wait(phone, 180);
  expect(clocks()).toEqual(['Total: 3:00', 'Check rhythm: +1:00', 'Epi due: 3:00']);
});

test('going back a step and forward again restarts no clock', async () => {
  const phone = await startArrest();
  await tap('Next', 'Shockable');
  await wait(phone, 50);
  await tap('Back', 'Shockable');
  expect(clocks()).toEqual(['Total: 0:50', 'CPR cycle: 1:10', 'Since epi: None']);
});

test('the phone is set to sound at the end of the cycle, and when the dose is due', async () => {
  const {clock, notifications} = await startArrest();
  await tap('Log EPINEPHrine');
  expect(notifications.pending().slice(0, 2)).toMatchObject([
    {title: 'Rhythm check is due', at: clock.now() + 120 * SECOND_MS},
    {title: 'The next dose is due', at: clock.now() + 180 * SECOND_MS},
  ]);
});

test('the last alarm of a phone left locked says that no more are set', async () => {
  const {notifications} = await startArrest();
  expect(notifications.pending().at(-1)).toMatchObject({
    title: 'Rhythm check is due',
    body: 'This is the last alarm that is set. Open Penlight to set the later ones.',
  });
});

test('a tap on the alarm opens the running code', async () => {
  const {notifications} = await startArrest();
  await tap('Next', 'Go back', 'Go back');
  await act(async () => notifications.tap(notifications.pending()[0]));
  await settle();
  expect(screen.getByText('Shockable?')).toBeOnTheScreen();
});

test('ending the code cancels its alarms', async () => {
  const {notifications} = await startArrest();
  await tap('End code', 'End code');
  expect(notifications.pending()).toEqual([]);
});

test('a code left running offers to start over without the last child’s weight', async () => {
  const phone = await openApp();
  await tap('Code Cards', 'Child cardiac arrest');
  await type('Weight', '14');
  await tap('Log ROSC');
  await wait(phone, 24 * 3600);
  await tap('No, start over');
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('');
  expect(clocks()[0]).toBe('Total: 0:00');
});

test('a double tap logs once', async () => {
  await startArrest();
  await tap('Log Shock', 'Log Shock');
  expect(screen.getByText('Shock ×1')).toBeOnTheScreen();
});

test('Undo takes only the last entry, even on a double tap', async () => {
  await startArrest();
  await tap('Log Shock', 'Log Amiodarone', 'Undo last entry', 'Undo last entry');
  expect(screen.getByText(/×\d/)).toHaveTextContent('Shock ×1');
});

test('the finished log is copied with its times', async () => {
  const phone = await startArrest();
  await tap('Log Shock');
  await wait(phone, 125);
  await tap('Log Shock', 'End code', 'End code', 'Copy log');
  expect(phone.clipboard.text.split('\n')).toEqual([
    'Adult cardiac arrest, Jan 7, 2027',
    '10:00:00 (0:00) Started',
    '10:00:00 (0:00) Shock',
    '10:02:05 (2:05) Shock #2',
    '10:02:05 (2:05) Ended',
  ]);
});

test('a deleted log comes back with Undo', async () => {
  await startArrest();
  await tap('End code', 'End code', 'Delete log');
  expect(screen.queryByText('Adult cardiac arrest log')).toBeNull();
  await tap('Undo');
  expect(screen.getByText('Adult cardiac arrest log')).toBeOnTheScreen();
});

test('the log can’t be read from the disk', async () => {
  const phone = await startArrest();
  await tap('Log Amiodarone');
  expect([...phone.storage.texts.values()].join()).not.toContain('amiodarone');
});

test('with the disk full she is told once, and the code carries on', async () => {
  const phone = await startArrest();
  jest.spyOn(phone.storage, 'setMany').mockRejectedValue(new Error('Disk full'));
  await tap('Next', 'OK', 'Shockable', 'Log Shock');
  expect(screen.queryByText("That edit wasn't saved")).toBeNull();
  expect(screen.getByText("This code isn't being saved")).toBeOnTheScreen();
  expect(screen.getByText('Shock ×1')).toBeOnTheScreen();
});

test('once there is room, Try again saves what was logged meanwhile', async () => {
  const phone = await startArrest();
  const full = jest.spyOn(phone.storage, 'setMany').mockRejectedValue(new Error('Disk full'));
  await tap('Next', 'OK', 'Log Shock');
  full.mockRestore();
  await tap('Try again');
  await relaunch(phone);
  await tap(RETURN);
  expect(screen.getByText('Shock ×1')).toBeOnTheScreen();
});

test('with the vault’s key lost, a code still runs and gives its doses', async () => {
  const phone = await setUpPhone({slots: [testSlot()]});
  phone.secrets.values.clear();
  await launch(phone);
  await tap('Code Cards', 'Child cardiac arrest', 'Start code');
  await type('Weight', '14');
  await tap('Next', 'Not shockable');
  expect(screen.getByText('0.14 mg')).toBeOnTheScreen();
});
