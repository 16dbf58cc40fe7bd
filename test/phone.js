import {DAY_MS} from '../common/time.js';
import {createFakeBilling} from '../dev/fakeBilling.js';
import {createFakeDeviceLock} from '../dev/standIns/deviceLock.js';
import {TypedDatePicker} from '../dev/standIns/TypedDatePicker.js';
import {STORED_KINDS} from '../src/app/storedKinds.js';
import {createDatabase} from '../src/storage/database.js';
import {createTestCamera} from './standIns/camera.js';
import {createTestClipboard} from './standIns/clipboard.js';
import {createClock} from './standIns/clock.js';
import {createTestCrashes} from './standIns/crashes.js';
import {createTestKeepAwake} from './standIns/keepAwake.js';
import {createMemorySecrets, createMemoryStorage} from './standIns/memoryStorage.js';
import {createTestMetronome} from './standIns/metronome.js';
import {createTestNetwork} from './standIns/network.js';
import {createTestNotifications} from './standIns/notifications.js';
import {createTestPasskeys} from './standIns/passkeys.js';
import {createTestPhotos} from './standIns/photos.js';
import {createTestRhythmModel} from './standIns/rhythmModel.js';
import {createTestSharing} from './standIns/sharing.js';

/** The services of a phone that Penlight was just installed on. */
export function createPhone(services = {}) {
  const {clock = createClock(), storage = createMemoryStorage()} = services;
  return {
    clock,
    storage,
    secrets: createMemorySecrets(),
    billing: createFakeBilling({clock, storage}),
    network: createTestNetwork(),
    passkeys: createTestPasskeys(),
    notifications: createTestNotifications({clock}),
    sharing: createTestSharing(),
    metronome: createTestMetronome(),
    keepAwake: createTestKeepAwake(),
    camera: createTestCamera(),
    photos: createTestPhotos(),
    rhythmModel: createTestRhythmModel(),
    clipboard: createTestClipboard(),
    crashes: createTestCrashes(),
    deviceLock: createFakeDeviceLock(),
    DatePicker: TypedDatePicker,
    ...services,
  };
}

/** Opens what is on the phone's disk, as a launch would. */
export async function openStores(phone) {
  const database = createDatabase(phone, STORED_KINDS);
  await database.open();
  return database.stores;
}

/** A phone that is past onboarding. Any other option is a stored kind with its records: `{slots: [testSlot()]}`. */
export async function setUpPhone({phone = createPhone(), role = 'rn', paid = true, ...records} = {}) {
  const periodEnd = phone.clock.now() + 365 * DAY_MS;
  const pro = {id: 'current', tier: 'pro', status: 'active', periodEnd, accessUntil: periodEnd, trialUsed: true};
  const stores = await openStores(phone);
  const seeds = {
    thisPhone: [{id: 'onboarding', acknowledgedAt: phone.clock.now()}],
    profile: [{id: 'profile', role}],
    entitlement: paid ? [pro] : [],
    shift: records.slots ? [{id: 'current', lettersUsed: records.slots.length}] : [],
    ...records,
  };
  await Promise.all(Object.entries(seeds).map(([kind, list]) => stores[kind].putMany(list)));
  return phone;
}
