import {screen} from '@testing-library/react-native';
import {STORED_KINDS} from '../../src/app/storedKinds.js';
import {launch, tap} from '../app.js';
import {holdClockTicks} from '../clockTicks.js';
import {createPhone, openStores} from '../phone.js';
import {createClock} from '../standIns/clock.js';
import release1 from './phone-1.0.0.json' with {type: 'json'};

// A sample is a phone's storage and keychain as a release left them. Nurses have such data, so never edit one to
// pass a test: add a migration. A new kind needs a new sample, and a line in PLACES.

const SECRET = 'secret:';
const SAVED_AT = '2027-01-07T10:00Z';
const PATIENT = 'Zqmarker 4 · Zqmarker Patient';
const SHEET = ['Brain Sheets', PATIENT];

/** Each is a kind, its sample, the taps from Home to a screen that shows it, and the texts that are there. */
const PLACES = [
  ['slots', release1, SHEET, ['80 kg', 'Zqmarker sepsis', 'Zqmarker tape', 'Zqmarker visits', /6\.8/, '12 mL/h']],
  ['slots', release1, [...SHEET, 'To chart'], ['Zqmarker fell', /^Propofol changed/, '3 left to chart']],
  ['shift', release1, ['Brain Sheets', 'New', 'Add patient'], ['Patient C']],
  ['doses', release1, ['Med Timer'], ['Zqmarker pill', 'Cooldown', 'cefepime']],
  ['recentDoses', release1, ['Med Timer', 'Add dose'], ['Zqmarker pill', 'PRN every 4 h']],
  ['codes', release1, ['Code Cards', 'Adult cardiac arrest log'], ['Shock', 'EPINEPHrine', 'Ended']],
  ['codes', release1, ['Return to Child cardiac arrest'], ['28 J']],
  ['carePlans', release1, ['Library', 'Care Plan Builder'], ['Zqmarker may fall', '1 goal · 1 intervention']],
  ['noteDrafts', release1, ['Library', 'Note Writer'], [/Zqmarker is confused/]],
  ['thisPhone', release1, ['Settings'], ['nurse@example.com']],
  ['profile', release1, [], ['Registered nurse']],
  ['entitlement', release1, ['Calculators'], ['Reverse']],
  ['tiles', release1, ['Edit Home', 'Unionize', 'Go back'], ['Unionize']],
  ['templates', release1, ['Brain Sheets', 'Templates'], ['Nights']],
  ['recents', release1, ['Library', 'Crash cart', 'Remove star', 'Go back'], ['Recent', 'Crash cart']],
  ['sync', release1, ['Settings'], [/^Last synced/, /^2 .*waiting/]],
  ['licenses', release1, ['Credentials'], ['TX RN license', 'Expiry: Mar 31, 2028']],
  ['certifications', release1, ['Credentials'], ['ACLS', 'Expiry: Jun 30, 2028']],
  ['ceEntries', release1, ['Credentials', 'CE log'], ['Wound care', 'Stroke update']],
  ['rhythmResults', release1, ['Rhythm Reader', 'History', /^Atrial fibrillation/], ['110 bpm']],
  ['unitNumbers', release1, ['Settings', 'Your unit’s numbers'], [/5\.5/, 'Yours']],
  ['unitNumbers', release1, ['Settings', 'Your unit’s numbers', 'Drugs'], ['125 mg in 125 mL · up to 10 mg/h']],
  ['stars', release1, ['Library'], ['Starred', 'Crash cart']],
  ['audits', release1, ['Library', 'Crash cart'], [/^1 of \d+ checked/]],
  ['studyProgress', release1, ['Study'], ['1 to review']],
];

async function phoneFrom(sample) {
  const phone = createPhone({clock: createClock(SAVED_AT)});
  phone.network.setConnection('offline');
  for (const [key, text] of Object.entries(sample)) {
    await (key.startsWith(SECRET)
      ? phone.secrets.set(key.slice(SECRET.length), text)
      : phone.storage.setMany({[key]: text}));
  }
  return phone;
}

beforeAll(() => {
  holdClockTicks();
});

test.each(Object.keys(STORED_KINDS))('there is a sample of %s, and all of it opens', async (kind) => {
  const [, sample = {}] = PLACES.find(([listed]) => listed === kind) ?? [];
  const store = (await openStores(await phoneFrom(sample)))[kind];
  expect(store.all()).not.toEqual([]);
  expect(store.getState().damagedCount).toBe(0);
});

test.each(PLACES)('sampled %s show on their screen', async (_kind, sample, taps, texts) => {
  await launch(await phoneFrom(sample));
  await tap('Tap to unlock', ...taps);
  expect(texts.filter((text) => screen.queryAllByText(text).length === 0)).toEqual([]);
});
