import {EMAIL} from '../../test/account.js';
import {createTestServer} from '../../test/server/testServer.js';
import {signedInPhone, syncEach, testCeEntry} from '../../test/syncedPhone.js';

const SEPSIS = testCeEntry('sepsis');
const WOUNDS = testCeEntry('wounds');

/** Two phones that are in step after `lostEdits` on the first, and a server that has gone back to before them. */
async function restoreAfter(lostEdits) {
  const server = createTestServer();
  const [a, b] = [await signedInPhone(server), await signedInPhone(server)];
  await a.ceEntries.put(SEPSIS);
  await syncEach(a, b);
  const restore = server.backUpSync();
  await lostEdits(a.ceEntries);
  await syncEach(a, b);
  restore();
  return {a, b, onServer: () => server.syncedRows(EMAIL).map(({record}) => record)};
}

test.each([
  ['a record', (store) => store.put(WOUNDS), [SEPSIS, WOUNDS]],
  ['an edit', (store) => store.merge('sepsis', {hours: 3}), [{...SEPSIS, hours: 3}]],
  ['a deletion', (store) => store.remove('sepsis'), [null]],
])('%s that the backup lacks is sent again', async (_, lostEdits, expected) => {
  const {a, onServer} = await restoreAfter(lostEdits);
  await syncEach(a, a);
  expect(onServer()).toEqual(expected);
});

test('a lost record comes back from a phone that only received it', async () => {
  const {b, onServer} = await restoreAfter((store) => store.put(WOUNDS));
  await syncEach(b, b);
  expect(onServer()).toContainEqual(WOUNDS);
});

test('an edit made after the restore reaches a phone whose cursor is past it', async () => {
  const {a, b} = await restoreAfter((store) => store.merge('sepsis', {hours: 3}));
  await a.ceEntries.put(WOUNDS);
  await syncEach(a, b);
  expect(b.ceEntries.get('wounds')).toEqual(WOUNDS);
});

test('a lost edit survives another that goes before the phone has heard of the restore', async () => {
  const {a, onServer} = await restoreAfter((store) => store.merge('sepsis', {hours: 3}));
  await a.ceEntries.merge('sepsis', {title: 'Sepsis 2027'});
  await a.sync();
  expect(onServer()).toEqual([{...SEPSIS, hours: 3, title: 'Sepsis 2027'}]);
});

test('a phone that hears of the restore late doesn’t undo what was edited since', async () => {
  const {a, b} = await restoreAfter((store) => store.merge('sepsis', {hours: 3}));
  await syncEach(a, a);
  await a.ceEntries.merge('sepsis', {hours: 4});
  await syncEach(a, b, b, a);
  expect([a, b].map((phone) => phone.ceEntries.get('sepsis').hours)).toEqual([4, 4]);
});
