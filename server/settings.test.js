import assert from 'node:assert/strict';
import {test} from 'node:test';
import {readSettings} from './settings.js';

const REQUIRED = {
  DATABASE_URL: 'postgres://db.invalid/penlight',
  SMTP_URL: 'smtps://mail.invalid',
  MAIL_FROM: 'Penlight <penlight@example.com>',
};

test('every missing setting is named at once', () => {
  assert.throws(() => readSettings({}), /DATABASE_URL must .* SMTP_URL must .* MAIL_FROM must/);
});

test('a blank setting counts as missing', () => {
  assert.equal(readSettings({...REQUIRED, PASSKEY_ORIGIN: ' '}).PASSKEY_ORIGIN, undefined);
});

test('a malformed setting is named, and its value is not repeated', () => {
  for (const name of [
    ...Object.keys(REQUIRED),
    'PORT',
    'TRUSTED_PROXIES',
    'PASSKEY_ORIGIN',
    'ANDROID_CERT_FINGERPRINTS',
  ]) {
    assert.throws(() => readSettings({...REQUIRED, [name]: 'secret'}), {
      message: new RegExp(`^${name} must (?!.*secret)`),
    });
  }
});
