import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {assertRefused} from '../../test/server/assertRefused.js';
import {join, joinAsSeller, LISTING, post} from '../../test/server/community.js';
import {startServer} from '../../test/server/server.js';
import {listReports} from './listReports.js';

const server = await startServer();
after(server.stop);

let reporter;
let seller;
let listing;
beforeEach(async () => {
  await server.pool.query('DELETE FROM reports');
  [reporter, seller] = [await join(server), await joinAsSeller(server)];
  listing = await post(seller);
});

function reportListing(nurse = reporter) {
  return nurse.post('/reports', {kind: 'listing', subjectId: listing.id, reason: 'scam'});
}

test('a report keeps the text as it was before an edit', async () => {
  await reportListing();
  await seller.put(listing.path, {...LISTING, title: 'Reworded'});
  assert.match(await listReports(server.pool), /Navy scrubs/);
});

test('reporting twice makes one report', async () => {
  await reportListing();
  await reportListing();
  assert.equal((await listReports(server.pool)).match(/reported as/g).length, 1);
});

test('a listing that is gone cannot be reported', async () => {
  await seller.delete(listing.path);
  assertRefused(await reportListing(), 404, 'noSuchListing');
});

test('she cannot report herself', async () => {
  assertRefused(await reportListing(seller), 400, 'yourself');
});

test('the 21st report in a day is refused', async () => {
  await Promise.all(Array.from({length: 20}, () => reportListing()));
  assertRefused(await reportListing(), 429, 'tooManyRequests');
});
