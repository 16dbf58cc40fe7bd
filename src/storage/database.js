import {createStore} from 'zustand';
import {createRecordStore} from './recordStore.js';
import {createShelf} from './shelf.js';
import {createVault} from './vault.js';

/** Everything that the app keeps on the phone: a record store for each of `kinds`. */
export function createDatabase({storage, secrets}, kinds) {
  const vault = createVault({storage, secrets});
  const plain = createShelf(storage, 'plain');
  const failedSave = createStore(() => ({error: null}));
  const onSaveFailed = (error) => failedSave.setState({error});

  const stores = Object.fromEntries(
    Object.entries(kinds).map(([kind, {encrypted = true, migrations}]) => [
      kind,
      createRecordStore({kind, shelf: encrypted ? vault : plain, migrations, onSaveFailed}),
    ]),
  );

  async function open() {
    const unread = Object.values(stores).filter((store) => !store.isReady());
    await Promise.all(unread.map((store) => store.load()));
  }

  /** Gives up patient data whose key is gone. */
  async function startFresh() {
    await vault.erase().then(open, onSaveFailed);
  }

  return {stores, failedSave, open, startFresh};
}
