import fc from 'fast-check';
import {createTestServer} from '../../test/server/testServer.js';
import {signedInPhone, startPhone, syncEach, testCeEntry} from '../../test/syncedPhone.js';

const IDS = ['one', 'two', 'three'];

const STEPS = {
  put: (phone, {id, hours}) => phone.ceEntries.put(testCeEntry(id, {hours})),
  edit: (phone, {id, fields}) => phone.ceEntries.update(id, (entry) => ({...entry, ...fields})),
  remove: (phone, {id}) => phone.ceEntries.remove(id),
  sync: (phone) => phone.sync(),
  editWhileSyncing: (phone, step) =>
    Promise.all([phone.sync(), afterTicks(step.ticks).then(() => STEPS.edit(phone, step))]),
  restart: async (phone) => Object.assign(phone, await startPhone(phone)),
};

async function afterTicks(ticks) {
  for (let tick = 0; tick < ticks; tick++) {
    await Promise.resolve();
  }
}

// Each phone edits a field of its own, so its last edit of a record must be there at the end.
function withFields(step) {
  const fields = [{hours: step.hours}, {title: `Course ${step.hours}`}, {provider: `Provider ${step.hours}`}][
    step.phone
  ];
  return {...step, fields};
}

function stepsOf(...names) {
  const step = fc.record({
    name: fc.constantFrom(...names),
    phone: fc.nat(2),
    connection: fc.constantFrom('online', 'online', 'losingReplies', 'offline'),
    id: fc.constantFrom(...IDS),
    hours: fc.integer({min: 1, max: 50}),
    ticks: fc.nat(60),
  });
  return fc.array(step.map(withFields), {maxLength: 50, size: 'max'});
}

/** Plays the steps on three phones that start the same, then lets each catch up. */
async function play(steps) {
  const server = createTestServer();
  const phones = [await signedInPhone(server), await signedInPhone(server), await signedInPhone(server)];
  await phones[0].ceEntries.putMany(IDS.slice(0, 2).map((id) => testCeEntry(id)));
  await syncEach(...phones);
  for (const step of steps) {
    phones[step.phone].setConnection(step.connection);
    await STEPS[step.name](phones[step.phone], step);
  }
  phones.forEach((phone) => phone.setConnection('online'));
  await syncEach(...phones, ...phones);
  return phones.map((phone) => ({records: phone.ceEntries.getState().records, unsent: phone.countUnsent()}));
}

test('three phones that edit, go offline, lose replies and restart end up the same', async () => {
  await fc.assert(
    fc.asyncProperty(stepsOf(...Object.keys(STEPS)), async (steps) => {
      const phones = await play(steps);
      expect(phones).toEqual(Array(3).fill({records: phones[0].records, unsent: 0}));
    }),
  );
});

test('however they go offline and lose replies, no phone’s last edit is lost', async () => {
  await fc.assert(
    fc.asyncProperty(stepsOf('edit', 'editWhileSyncing', 'sync', 'restart'), async (steps) => {
      const edits = steps.filter(({name, id}) => name.startsWith('edit') && id === 'one');
      const [{records}] = await play(steps);
      expect(records.one).toEqual(Object.assign(testCeEntry('one'), ...edits.map(({fields}) => fields)));
    }),
  );
});
