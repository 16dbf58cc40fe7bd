import {notSignedIn} from '../http/Refusal.js';
import {selectAccount} from './queries.js';

/** Her other phone may have deleted the account since this call's token was checked. */
export async function readAccount(pool, userId) {
  const account = await selectAccount(pool, userId);
  if (!account) {
    throw notSignedIn();
  }
  return account;
}
