import {screen} from '@testing-library/react-native';
import {launch, settle, tap, type} from '../app.js';
import {holdClockTicks} from '../clockTicks.js';
import {createPhone, openStores, setUpPhone} from '../phone.js';
import {END_SHIFT, follow, WHOLE_SHIFT} from './wholeShift.js';

// Each kill is {disk, shown}: what a write that never landed leaves behind, and what she had seen by then.
const kills = {inShift: [], atEndShift: []};
let secrets;

/** Holds every write back. The returned function lets them land one by one, and calls `onWrite` before each. */
function holdWrites(storage) {
  const held = [];
  for (const name of ['setMany', 'removeMany']) {
    const write = storage[name];
    storage[name] = (change) => new Promise((release) => held.push(release)).then(() => write(change));
  }
  return async function landWrites(onWrite) {
    while (held.length > 0) {
      onWrite();
      held.shift()();
      await settle();
    }
  };
}

/** Works the shift once, and keeps the disk as it was at each write. That is all that a killed app leaves. */
beforeAll(async () => {
  holdClockTicks();
  const phone = await setUpPhone();
  const landWrites = holdWrites(phone.storage);
  const shown = new Set();
  secrets = phone.secrets;

  async function work(edit, noted) {
    function noteKill() {
      if (screen.queryAllByText(edit.shows).length > 0) {
        shown.add(edit);
      }
      noted.push({disk: Object.fromEntries(phone.storage.texts), shown: [...shown]});
    }
    await launch(phone);
    for (const step of edit.steps) {
      await follow([step], {tap, type});
      await landWrites(noteKill);
    }
    await screen.findAllByText(edit.shows);
    noteKill();
    screen.unmount();
  }

  for (const edit of WHOLE_SHIFT) {
    await work(edit, kills.inShift);
  }
  shown.clear();
  await work({steps: END_SHIFT, shows: /^No patients yet/}, kills.atEndShift);
}, 300_000);

async function phoneWith(disk) {
  const phone = createPhone({secrets});
  await phone.storage.setMany(disk);
  return phone;
}

function eachDisk(someKills) {
  return new Map(someKills.map(({disk}) => [JSON.stringify(disk), disk])).values();
}

test('killed at any write, the app has every edit that it had shown as saved', async () => {
  for (const {disk, shown} of kills.inShift) {
    const stores = await openStores(await phoneWith(disk));
    shown.forEach(({kind, holds}) => expect(JSON.stringify(stores[kind].all())).toMatch(holds));
  }
  expect(kills.inShift.at(-1).shown).toEqual(WHOLE_SHIFT);
});

test('killed at any write, the app starts again on Home with nothing wrong', async () => {
  for (const disk of eachDisk([...kills.inShift, ...kills.atEndShift])) {
    await launch(await phoneWith(disk));
    expect(screen.getByLabelText('Edit Home')).toBeOnTheScreen();
    expect(screen.queryByText(/damaged|ran into a problem/)).toBeNull();
    screen.unmount();
  }
});

test('killed during End shift, the app brings back no patient that it had shown as gone', async () => {
  const afterShown = kills.atEndShift.filter(({shown}) => shown.length > 0);
  for (const disk of eachDisk(afterShown)) {
    expect((await openStores(await phoneWith(disk))).slots.all()).toEqual([]);
  }
  expect(afterShown).not.toEqual([]);
});

test('killed during End shift, the app rings for a dose only while its patient is there', async () => {
  for (const disk of eachDisk(kills.atEndShift)) {
    const phone = await phoneWith(disk);
    await launch(phone);
    const rings = phone.notifications.pending().some(({title}) => title === 'Time to reassess');
    expect(rings).toBe((await openStores(phone)).slots.all().length > 0);
    screen.unmount();
  }
});
