import {createStore} from 'zustand';
import {createAccountShelves} from './accountShelves.js';
import {createRecordStore} from './recordStore.js';
import {createShelf} from './shelf.js';
import {createVault} from './vault.js';

/** Everything that the app keeps on the phone: a record store for each of `kinds`. */
export function createDatabase({storage, secrets}, kinds) {
  const vault = createVault({storage, secrets});
  const plain = createShelf(storage, 'plain');
  const accountShelves = createAccountShelves(storage);
  const failedSave = createStore(() => ({error: null}));
  const onSaveFailed = (error) => failedSave.setState({error});

  const stores = Object.fromEntries(
    Object.entries(kinds).map(([kind, {encrypted = true, perAccount, synced, migrations}]) => {
      const phoneShelf = encrypted ? vault : plain;
      const findShelf = perAccount ? accountShelves.findShelf : () => phoneShelf;
      return [kind, createRecordStore({kind, findShelf, migrations, synced, onSaveFailed})];
    }),
  );

  async function open() {
    const unread = Object.values(stores).filter((store) => !store.isReady());
    await Promise.all(unread.map((store) => store.load()));
  }

  /** Gives up patient data whose key is gone. */
  async function startFresh() {
    await vault.erase().then(open, onSaveFailed);
  }

  /** Puts this account's records in use. Resolves to whether another account's were set aside, and rejects if it fails. */
  async function switchAccount(email) {
    const hasSetAside = await accountShelves.switchTo(email);
    const hers = Object.values(stores).filter(({kind}) => kinds[kind].perAccount);
    await Promise.all(hers.map((store) => store.load()));
    return hasSetAside;
  }

  return {stores, failedSave, open, startFresh, switchAccount};
}
