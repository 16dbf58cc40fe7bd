import {createAccount} from '../src/account/account.js';
import {STORED_KINDS} from '../src/app/storedKinds.js';
import {createDatabase} from '../src/storage/database.js';
import {EMAIL} from './account.js';
import {createPhone} from './phone.js';
import {createTestNetwork} from './standIns/network.js';

export function testCeEntry(id, fields) {
  return {id, title: 'Sepsis update', provider: 'Test Provider', hours: 2, date: '2027-01-05', ...fields};
}

/** The app with no screens, on a new phone or, given its `phone`, on one that has just been restarted. */
export async function startPhone({server, phone = createPhone({network: createTestNetwork(server)})}) {
  const database = createDatabase(phone, STORED_KINDS);
  await database.open();
  const account = createAccount(phone, database);
  return {
    ...database.stores,
    phone,
    account,
    failedSave: database.failedSave,
    setConnection: phone.network.setConnection,
    signIn: (email = EMAIL) => account.signIn(phone.network.server.startSession(email).token),
    sync: () => account.sync.run(account.api),
    countUnsent: account.sync.countUnsent,
  };
}

export async function signedInPhone(server) {
  const started = await startPhone({server});
  await started.signIn();
  return started;
}

/** Syncs each phone in turn. */
export async function syncEach(...phones) {
  for (const phone of phones) {
    await phone.sync();
  }
}
