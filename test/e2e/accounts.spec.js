import pg from 'pg';
import {dumpTables} from '../server/database.js';
import {newEmail} from './mail.js';
import {control, expect, shown, tap, test, type} from './phone.js';
import {enterMailedCode, signIn} from './signIn.js';
import {addPatient, onboard, startTrial} from './steps.js';

const PATIENT = {name: 'Test Patient', room: '412-West'};
const NAME_OR_ROOM = /Test Patient|412-West/;

function recordCalls(page) {
  const calls = [];
  page.on('request', (request) => calls.push(`${request.url()} ${request.postData()}`));
  return calls;
}

async function everyTable() {
  const connectionString = process.env.JOURNEY_DATABASE_URL;
  expect(connectionString, 'the address of this run’s database').toBeTruthy();
  const pool = new pg.Pool({connectionString});
  return dumpTables(pool).finally(() => pool.end());
}

async function addAuthenticator(page) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('WebAuthn.enable');
  await browser.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

test('a template saved on one phone is on her second, and her patient is on no other', async ({page, openPhone}) => {
  const email = newEmail();
  const calls = recordCalls(page);
  await onboard(page);
  await signIn(page, email);
  await startTrial(page);
  await tap(page, 'Brain Sheets');
  await addPatient(page, PATIENT);
  await tap(page, 'Save as template');
  await type(page, 'Template name', 'Nights');
  await tap(page, 'Save', 'Go back', 'Go back', 'Settings');
  await expect(shown(page, 'Nothing waiting')).toBeVisible();

  const second = await openPhone();
  await tap(second, 'CNA', 'Continue', 'I understand, and will verify results independently', 'Sign in');
  await enterMailedCode(second, email);
  await expect(shown(second, 'Registered nurse')).toBeVisible();
  await tap(second, 'Brain Sheets');
  await expect(shown(second, 'No patients yet — add one to start report.')).toBeVisible();
  await tap(second, 'New', 'ICU');
  await expect(control(second, 'Nights')).toBeVisible();

  for (const left of [calls.join('\n'), await everyTable()]) {
    expect(left).toContain('Nights');
    expect(left).not.toMatch(NAME_OR_ROOM);
  }
});

test('she adds a passkey, and signs in with it', async ({page}) => {
  const email = newEmail();
  await addAuthenticator(page);
  await onboard(page);
  await signIn(page, email);
  await tap(page, 'Settings', 'Passkeys', 'Add a passkey');
  await expect(shown(page, 'Browser preview')).toBeVisible();
  await tap(page, 'Go back', 'Sign out', 'Sign out', 'Sign in', 'Use a passkey');
  await expect(shown(page, email)).toBeVisible();
});

test('deleting her account leaves her address in no table', async ({page}) => {
  const email = newEmail();
  await onboard(page);
  await signIn(page, email);
  expect(await everyTable()).toContain(email);
  await tap(page, 'Settings', 'Delete account', 'Delete account');
  await expect(control(page, 'Sign in')).toBeVisible();
  expect(await everyTable()).not.toContain(email);
});
