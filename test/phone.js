import {DAY_MS} from '../common/time.js';
import {createFakeBilling} from '../dev/fakeBilling.js';
import {TypedDatePicker} from '../dev/standIns/TypedDatePicker.js';
import {STORED_KINDS} from '../src/app/storedKinds.js';
import {createDatabase} from '../src/storage/database.js';
import {createClock} from './standIns/clock.js';
import {createMemorySecrets, createMemoryStorage} from './standIns/memoryStorage.js';

/** The services of a phone that Penlight was just installed on. */
export function createPhone(services = {}) {
  const {clock = createClock(), storage = createMemoryStorage()} = services;
  return {
    clock,
    storage,
    secrets: createMemorySecrets(),
    billing: createFakeBilling({clock, storage}),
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
