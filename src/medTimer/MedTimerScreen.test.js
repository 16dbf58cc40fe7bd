import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Text} from 'react-native';
import {chooseFromMenu, findControl, openApp, relaunch, setAppState, settle, tap} from '../../test/app.js';
import {testDose, testPrn} from '../../test/doses.js';
import {testSlot} from '../../test/patients.js';
import {openStores} from '../../test/phone.js';
import {pickTime} from '../../test/pickers.js';
import {at} from '../../test/timeZones.js';
import {give} from './doseEdits.js';

async function openTimer(doses, options) {
  const phone = await openApp({paid: false, slots: [testSlot(), testSlot({letter: 'B'})], doses, ...options});
  await tap('Med Timer');
  return phone;
}

async function returnAt(phone, time) {
  phone.clock.set(time);
  await setAppState('active');
}

function alarmTimes(phone) {
  return phone.notifications.pending().map((alarm) => alarm.at);
}

test('a dose falls due while she watches', async () => {
  const phone = await openTimer([testDose()]);
  expect(screen.getByText('in 1 h')).toBeOnTheScreen();
  phone.clock.set(at('11:05'));
  expect(await screen.findByText('5 min ago')).toBeOnTheScreen();
  expect(await screen.findByText('Due')).toBeOnTheScreen();
});

test('a ticking countdown redraws only its own text', async () => {
  const phone = await openTimer([testDose()]);
  const draws = jest.spyOn(Text.prototype, 'render');
  phone.clock.set(at('10:01'));
  await screen.findByText('in 59 min');
  const drawn = draws.mock.contexts.map(({props}) => props.children);
  draws.mockRestore();
  expect(drawn).toEqual(['in 59\u00a0min']);
});

test('a card keeps its place for a moment after Mark given', async () => {
  await openTimer([testDose({dueAt: at('10:00')}), testDose({drugName: 'heparin'})]);
  const drugs = () => screen.getAllByText(/^(cefepime|heparin)$/).map(({props}) => props.children);
  fireEvent.press(await findControl('Mark given: cefepime'));
  await settle();
  expect(drugs()).toEqual(['cefepime', 'heparin']);
  await waitFor(() => expect(drugs()).toEqual(['heparin', 'cefepime']));
});

test("after midnight, a dose's Today becomes Yesterday", async () => {
  const phone = await openTimer([testDose({dueAt: at('08:00')})]);
  await returnAt(phone, at('00:05', '2027-01-08'));
  expect(screen.getByText('Due: Yesterday 08:00')).toBeOnTheScreen();
});

test("the filter shows one patient's doses", async () => {
  await openTimer([testDose(), testPrn({slotId: 'slot-B'})]);
  fireEvent.press(screen.getByRole('radio', {name: 'Patient B'}));
  expect(screen.getByText('morphine')).toBeOnTheScreen();
  expect(screen.queryByText('cefepime')).toBeNull();
});

test('a double tap on Mark given makes one record', async () => {
  const phone = await openTimer([testDose({dueAt: at('10:00'), repeat: {everyMin: 60}})]);
  const button = await findControl('Mark given');
  fireEvent.press(button);
  fireEvent.press(button);
  await settle();
  await tap('Mark given');
  expect((await openStores(phone)).doses.all()[0].administrations).toHaveLength(1);
});

test('Undo after Mark given brings back the dose and its alarm', async () => {
  const phone = await openTimer([testDose()]);
  await tap('Mark given');
  expect(alarmTimes(phone)).toEqual([]);
  await tap('Undo');
  expect(alarmTimes(phone)).toEqual([at('11:00')]);
});

test('Undo after Delete brings back the dose and its alarm', async () => {
  const phone = await openTimer([testDose()]);
  await chooseFromMenu('Actions for cefepime', 'Delete');
  expect(alarmTimes(phone)).toEqual([]);
  await tap('Undo');
  expect(alarmTimes(phone)).toEqual([at('11:00')]);
});

test('a dose that is hours away is marked given only if she confirms', async () => {
  await openTimer([testDose({dueAt: at('14:00')})]);
  await tap('Mark given', 'Cancel');
  expect(screen.getByText('Pending')).toBeOnTheScreen();
  await tap('Mark given', 'Given early');
  expect(screen.getByText('Given')).toBeOnTheScreen();
});

test('Snooze moves the alarm and not the due time', async () => {
  const phone = await openTimer([testDose({dueAt: at('09:55')})]);
  await tap('Snooze');
  expect(alarmTimes(phone)).toEqual([at('10:10')]);
  expect(screen.getByText('Due: Today 09:55')).toBeOnTheScreen();
});

test('a reassessment stays, through a restart, until she clears it', async () => {
  const phone = await openTimer([testPrn({reassessMin: 30})]);
  await tap('Mark given');
  phone.clock.set(at('18:00'));
  await relaunch(phone);
  await tap('Med Timer');
  expect(screen.getByText('Reassess now')).toBeOnTheScreen();
  await tap('Done reassessing');
  expect(screen.queryByText('Reassess now')).toBeNull();
});

test('a missed repeat stays on the card after the next one is given', async () => {
  await openTimer([testDose({dueAt: at('06:00'), repeat: {everyMin: 240}})]);
  expect(screen.getByText('Due again: Today 10:00')).toBeOnTheScreen();
  await tap('Mark given');
  expect(screen.getByText('Today 06:00. Check the MAR.')).toBeOnTheScreen();
});

test('skipping a held dose moves on to the next', async () => {
  await openTimer([testDose({dueAt: at('09:00'), repeat: {times: [540, 1260]}})]);
  await chooseFromMenu('Actions for cefepime', 'Skip this dose');
  expect(screen.getByText('Due: Today 21:00')).toBeOnTheScreen();
});

test('a PRN logged by mistake can be taken back from its history', async () => {
  await openTimer([give(testPrn(), at('09:00'))]);
  await tap('morphine', 'Remove this entry', 'Remove');
  expect(screen.getByText('Available')).toBeOnTheScreen();
});

describe('Given earlier', () => {
  async function giveAt(timeOfDay) {
    await chooseFromMenu('Actions for morphine', 'Given earlier');
    await pickTime('Time', timeOfDay);
    await tap('Save');
  }

  test('at 00:10, 23:55 starts the cooldown fifteen minutes ago', async () => {
    const phone = await openTimer([testPrn()]);
    await returnAt(phone, at('00:10', '2027-01-08'));
    await giveAt('23:55');
    expect(screen.getByText('3 h 45 min left')).toBeOnTheScreen();
  });

  test('a time in the future gets an inline error', async () => {
    await openTimer([testPrn()]);
    await giveAt('10:30');
    expect(screen.getByText('That time is still in the future.')).toBeOnTheScreen();
  });

  test("it is no way around a PRN's cooldown", async () => {
    await openTimer([give(testPrn(), at('08:00'))]);
    await giveAt('09:55');
    expect(screen.getByText(/closer to another dose of this PRN/)).toBeOnTheScreen();
  });
});

describe('End shift', () => {
  test('it leaves a free user no alarm and no patient data', async () => {
    const phone = await openTimer([testDose()], {recentDoses: [{id: 'orders', orders: [testDose()]}]});
    await tap('End shift', 'End shift');
    expect(alarmTimes(phone)).toEqual([]);
    expect([...phone.storage.texts.keys()].filter((key) => key.startsWith('vault/'))).toEqual([]);
  });

  test.each([
    ['Erase', 0],
    ['Keep', 1],
  ])('it asks about her drafts, and %s leaves %i', async (answer, count) => {
    const phone = await openTimer([], {noteDrafts: [{id: 'draft'}]});
    await tap('End shift', 'End shift', answer);
    expect((await openStores(phone)).noteDrafts.all()).toHaveLength(count);
  });
});
