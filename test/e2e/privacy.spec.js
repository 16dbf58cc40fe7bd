import {readFile} from 'node:fs/promises';
import pg from 'pg';
import {follow, MARKER, PATIENT, WHOLE_SHIFT} from '../faults/wholeShift.js';
import {pictureFile} from '../pictureFile.js';
import {dumpTables} from '../server/database.js';
import {stripPicture} from '../stripPicture.js';
import {newEmail} from './mail.js';
import {expect, shown, tap, test, type} from './phone.js';
import {JOURNEY_LOG} from './ports.js';
import {signIn} from './signIn.js';
import {onboard, startTrial} from './steps.js';

const OTHER_TOOLS = [
  {
    steps: ['Brain Sheets', PATIENT, 'Save as template', ['Template name', 'Days'], 'Save'],
    shows: /holds a patient's name or room/,
  },
  {steps: ['Give report'], shows: PATIENT},
  {steps: ['To chart', PATIENT, 'Note Writer'], shows: 'Your note'},
  {steps: ['Calculators', ['Search or type a drug', MARKER], `Use “${MARKER}”`], shows: MARKER},
  {steps: ['Labs', [/^Search/, MARKER], [/^Search/, 'k']], shows: 'Potassium'},
  {
    steps: ['Compatibility', ['Add a drug', MARKER], ['Add a drug', 'levo'], 'Add Norepinephrine'],
    shows: 'Norepinephrine',
  },
  {
    steps: ['Library', ['Search the Library', MARKER], ['Search the Library', 'i509'], 'I50.9'],
    shows: 'When to get help',
  },
  {
    steps: ['Study', 'Explain a topic', ['Your own topic', `${MARKER} has heart failure`], 'Explain'],
    shows: 'What to look for',
  },
  {steps: ['Practice and Ethics', ['Search topics', MARKER], ['Search topics', 'delegation']], shows: /^Delegat/},
  {steps: ['Friend Finder'], shows: 'Pick a handle'},
  {steps: ['Marketplace'], shows: 'Sell'},
  {steps: ['Unionize'], shows: 'Nursing unions'},
];

function recordRequests(page) {
  const requests = [];
  page.on('request', (request) => requests.push([request.url(), request.headers(), request.postData()]));
  page.on('websocket', (socket) => socket.on('framesent', ({payload}) => requests.push([socket.url(), `${payload}`])));
  return requests;
}

async function useEach(page, uses) {
  for (const {steps, shows} of uses) {
    await page.goto('/');
    await follow(steps, {tap: (name) => tap(page, name), type: (label, text) => type(page, label, text)});
    await expect(shown(page, shows)).toBeVisible();
  }
}

async function sendStripForReading(page) {
  await page.goto('/?lowMemory');
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Rhythm Reader', 'Choose from gallery');
  const buffer = await pictureFile(stripPicture({rateBpm: 50}));
  await (await chooser).setFiles({name: `${MARKER}.jpg`, mimeType: 'image/jpeg', buffer});
  await tap(page, 'Nothing in the frame identifies a patient', 'Send for reading', 'Agree and send');
  await expect(shown(page, '50 bpm')).toBeVisible({timeout: 30_000});
}

async function crashOnTheSheet(page) {
  await page.goto('/');
  await tap(page, 'Brain Sheets', PATIENT);
  const report = page.waitForResponse('**/api/telemetry');
  await page.evaluate((name) => {
    const error = Object.assign(new Error(`${name} has no weight`), {name});
    window.dispatchEvent(new ErrorEvent('error', {error}));
  }, MARKER);
  await report;
}

function everyTable() {
  const connectionString = process.env.JOURNEY_DATABASE_URL;
  expect(connectionString, 'the address of this run’s database').toBeTruthy();
  const pool = new pg.Pool({connectionString});
  return dumpTables(pool).finally(() => pool.end());
}

/** `known` is something that must be there, which shows that the right place was searched. */
function expectNoMarkerIn(place, found, known) {
  expect.soft(JSON.stringify(found), place).toContain(known);
  expect.soft(JSON.stringify(found).match(new RegExp(`.{0,80}${MARKER}`, 'gi')), place).toBeNull();
}

test('after a signed-in shift with every tool and a crash, her patient is only in the vault', async ({page}) => {
  test.slow();
  const requests = recordRequests(page);
  await onboard(page);
  await signIn(page, newEmail());
  await startTrial(page);
  await useEach(page, [...WHOLE_SHIFT, ...OTHER_TOOLS]);
  await sendStripForReading(page);
  await useEach(page, [{steps: ['Settings'], shows: 'Nothing waiting'}]);
  await crashOnTheSheet(page);

  expectNoMarkerIn('requests', requests, 'crashed');
  expectNoMarkerIn('the server’s log', await readFile(JOURNEY_LOG, 'utf8'), '/telemetry');
  expectNoMarkerIn('tables', await everyTable(), 'Wound care');
  expectNoMarkerIn('notifications', await page.evaluate(() => window.services.notifications.pending()), 'reassess');
  expectNoMarkerIn('storage', await page.evaluate(() => ({...localStorage})), 'vault/slots/');
});
