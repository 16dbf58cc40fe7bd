import {randomBytes} from 'node:crypto';

// No test sends mail there.
export const MAIL_SETTINGS = {SMTP_URL: 'smtp://mail.invalid', MAIL_FROM: 'penlight@example.com'};

/** An address that no other test has used. */
export function newEmail() {
  return `nurse-${randomBytes(5).toString('hex')}@example.com`;
}

export function codeIn(mail) {
  return mail.text.match(/\b\d{6}\b/)[0];
}

export function anotherCode(code) {
  return code === '000000' ? '000001' : '000000';
}
