import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {assertRefused} from '../../test/server/assertRefused.js';
import {join, joinAsSeller, LISTING, post, titlesFor, tryPost} from '../../test/server/community.js';
import {dumpTables} from '../../test/server/database.js';
import {grantAccess} from '../../test/server/grantAccess.js';
import {startServer} from '../../test/server/server.js';

const server = await startServer();
after(server.stop);

const buyer = await join(server);
let seller;
let listing;
beforeEach(async () => {
  await server.pool.query('DELETE FROM listings');
  seller = await joinAsSeller(server);
  listing = await post(seller);
});

test('a buyer sees the contact that the seller chose, and no email address', async () => {
  assert.deepEqual((await buyer.get(listing.path)).body, {
    ...LISTING,
    id: listing.id,
    status: 'active',
    createdAt: server.clock.now(),
    seller: {id: seller.id, handle: seller.handle, role: 'rn'},
  });
});

test('posting needs a subscription', async () => {
  assertRefused(await tryPost(buyer), 403, 'needsSubscription');
});

test('posting needs a handle', async () => {
  const nurse = await server.signIn();
  await grantAccess(server, nurse.id);
  assertRefused(await tryPost(nurse), 409, 'handleNeeded');
});

test('saving under the same id edits the one listing', async () => {
  await seller.put(listing.path, {...LISTING, title: 'Teal scrubs'});
  assert.deepEqual(await titlesFor(buyer), ['Teal scrubs']);
});

test('a sold listing shows only to its seller', async () => {
  await seller.post(`${listing.path}/sold`);
  assertRefused(await buyer.get(listing.path), 404, 'noSuchListing');
  assert.deepEqual(await titlesFor(seller, {mine: true}), [listing.title]);
});

test('a sold listing can be listed again', async () => {
  await seller.post(`${listing.path}/sold`);
  await seller.post(`${listing.path}/relist`);
  assert.deepEqual(await titlesFor(buyer), [listing.title]);
});

test('removing a listing erases what she wrote', async () => {
  await seller.delete(listing.path);
  assert.doesNotMatch(await dumpTables(server.pool), /navy|555-0100/i);
});

test('a removed listing cannot be brought back', async () => {
  await seller.delete(listing.path);
  assertRefused(await seller.put(listing.path, LISTING), 404, 'noSuchListing');
  assertRefused(await seller.post(`${listing.path}/relist`), 404, 'noSuchListing');
});

test('she can take a listing down after her subscription ends', async () => {
  await grantAccess(server, seller.id, {tier: 'free', status: 'expired'});
  assertRefused(await seller.put(listing.path, LISTING), 403, 'needsSubscription');
  assert.equal((await seller.post(`${listing.path}/sold`)).status, 204);
  assert.equal((await seller.delete(listing.path)).status, 204);
});

test("nobody can change another's listing", async () => {
  const other = await joinAsSeller(server);
  assertRefused(await other.put(listing.path, {...LISTING, title: 'Changed'}), 404, 'noSuchListing');
  assertRefused(await other.post(`${listing.path}/sold`), 404, 'noSuchListing');
  assertRefused(await other.delete(listing.path), 404, 'noSuchListing');
  assert.deepEqual(await titlesFor(buyer), [listing.title]);
});

for (const [problem, changes, cause] of [
  ['a negative price', {priceCents: -1}, /priceCents: .*negative/],
  ['part of a cent', {priceCents: 1.5}, /priceCents/],
  ['an overlong title', {title: 'x'.repeat(81)}, /title: .*80/],
  ['an unknown category', {category: 'cars'}, /category/],
  ['a prescription drug', {description: 'Two Ozempic pens'}, /description: .*ozempic/],
  ['a record number', {description: 'MRN: 0000000'}, /description: Patient information/],
]) {
  test(`${problem} is refused with its cause`, async () => {
    assertRefused(await tryPost(seller, changes), 400, 'badRequest', cause);
  });
}

test('the 31st save in a day is refused', async () => {
  await Promise.all(Array.from({length: 29}, () => post(seller)));
  assertRefused(await tryPost(seller), 429, 'tooManyRequests');
});

test('deleting an account removes its listings', async () => {
  await seller.delete('/account');
  assert.deepEqual(await titlesFor(buyer), []);
});
