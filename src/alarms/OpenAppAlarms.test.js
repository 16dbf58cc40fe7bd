import {act, screen} from '@testing-library/react-native';
import {AppState, Vibration} from 'react-native';
import {MINUTE_MS, SECOND_MS} from '../../common/time.js';
import {launch, openApp, setAppState, settle, tap} from '../../test/app.js';
import {holdClockTicks} from '../../test/clockTicks.js';
import {testDose} from '../../test/doses.js';
import {testSlot} from '../../test/patients.js';
import {createPhone, setUpPhone} from '../../test/phone.js';
import {CYCLE_MS} from '../codeCards/clocks.js';
import {RING_MS} from './keepAlarms.js';
import {RING_CLICKS_PER_MINUTE} from './sounds.js';

let tick;

beforeEach(() => {
  tick = holdClockTicks();
  AppState.currentState = 'active';
});

function openWith(permission, records) {
  const phone = createPhone();
  phone.notifications.permission = permission;
  return openApp({phone, ...records});
}

async function startArrest(permission) {
  const phone = await openWith(permission);
  await tap('Code Cards', 'Adult cardiac arrest', 'Start code');
  return phone;
}

async function wait({clock}, ms) {
  clock.advance(ms);
  act(tick);
  await settle();
}

test.each(['granted', 'off'])('with notifications %s, the app sounds the end of a CPR cycle', async (permission) => {
  const phone = await startArrest(permission);
  await wait(phone, CYCLE_MS);
  expect(phone.metronome.beatsPerMinute).toBe(RING_CLICKS_PER_MINUTE);
});

test('a ring vibrates once', async () => {
  const phone = await startArrest('off');
  Vibration.vibrate.mockClear();
  await wait(phone, CYCLE_MS);
  await wait(phone, SECOND_MS);
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
});

test('a code rings after she has left its card', async () => {
  const phone = await startArrest('off');
  await tap('Go back', 'Go back');
  await wait(phone, CYCLE_MS);
  expect(phone.metronome.beatsPerMinute).toBe(RING_CLICKS_PER_MINUTE);
});

test('a tap just as the cycle ends doesn’t lose its ring', async () => {
  const phone = await startArrest('off');
  phone.clock.advance(CYCLE_MS);
  await tap('Next');
  await wait(phone, SECOND_MS);
  expect(phone.metronome.beatsPerMinute).toBe(RING_CLICKS_PER_MINUTE);
});

test('the compression beat returns after a ring', async () => {
  const phone = await startArrest('off');
  await tap('Metronome');
  await wait(phone, CYCLE_MS);
  await wait(phone, RING_MS);
  expect(phone.metronome.beatsPerMinute).toBe(110);
});

test('locking the phone ends a ring', async () => {
  const phone = await startArrest('off');
  await wait(phone, CYCLE_MS);
  AppState.currentState = 'background';
  await setAppState('background');
  expect(phone.metronome.beatsPerMinute).toBeNull();
});

test('a code that can’t be saved still rings', async () => {
  const phone = await setUpPhone({slots: [testSlot()]});
  phone.secrets.values.clear();
  await launch(phone);
  await tap('Code Cards', 'Adult cardiac arrest', 'Start code');
  await wait(phone, CYCLE_MS);
  expect(phone.metronome.beatsPerMinute).toBe(RING_CLICKS_PER_MINUTE);
});

test('a code on an open screen never runs out of alarms', async () => {
  const phone = await startArrest('granted');
  await wait(phone, 31 * MINUTE_MS);
  expect(phone.notifications.pending()).toHaveLength(15);
});

describe('when a dose comes due', () => {
  async function waitForDose(permission) {
    const phone = await openWith(permission, {slots: [testSlot()], doses: [testDose()]});
    await wait(phone, 60 * MINUTE_MS);
    return phone;
  }

  test('with notifications off, the app rings and says why', async () => {
    const {metronome} = await waitForDose('off');
    expect(metronome.beatsPerMinute).toBe(RING_CLICKS_PER_MINUTE);
    expect(screen.getByText('A dose is due')).toBeOnTheScreen();
  });

  test('with notifications on, the app leaves the sound to them', async () => {
    const {metronome} = await waitForDose('granted');
    expect(metronome.beatsPerMinute).toBeNull();
  });
});
