import {expect} from '@playwright/test';
import {LOOPBACK} from '../../dev/ports.js';
import {codeIn} from '../server/mail.js';
import {JOURNEY_PORTS} from './ports.js';

export {newEmail} from '../server/mail.js';

async function readInbox(path) {
  const response = await fetch(`http://${LOOPBACK}:${JOURNEY_PORTS.inbox}${path}`);
  return response.json();
}

async function newestUnread(email) {
  const mails = await readInbox('/email');
  return mails.findLast((mail) => !mail.read && mail.to[0].address === email);
}

/** Waits for an unread mail to this address, opens it, and gives its code. */
export async function mailedCode(email) {
  await expect.poll(() => newestUnread(email), {message: `a new mail to ${email}`}).toBeDefined();
  const {id} = await newestUnread(email);
  return codeIn(await readInbox(`/email/${id}`));
}
