import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {assertRefused} from '../../test/server/assertRefused.js';
import {joinAsSeller, post, titlesFor} from '../../test/server/community.js';
import {startServer} from '../../test/server/server.js';

const server = await startServer();
after(server.stop);

const buyer = await server.signIn();
beforeEach(() => server.pool.query('DELETE FROM listings'));

async function postTitles(...titles) {
  const seller = await joinAsSeller(server);
  for (const title of titles) {
    await post(seller, {title});
  }
  return seller;
}

test('browsing needs a sign-in', async () => {
  assertRefused(await server.get('/listings'), 401, 'notSignedIn');
});

test('pages run newest first, and a new post repeats nothing', async () => {
  const titles = Array.from({length: 25}, (_, index) => `Item ${index}`);
  await postTitles(...titles);
  const first = (await buyer.get('/listings')).body;
  await postTitles('Posted meanwhile');
  const second = (await buyer.get(`/listings?cursor=${first.nextCursor}`)).body;
  assert.deepEqual(
    [...first.listings, ...second.listings].map(({title}) => title),
    titles.toReversed(),
  );
  assert.equal(second.nextCursor, null);
});

test('a category narrows the list', async () => {
  await post(await postTitles('Navy top'), {title: 'Review book', category: 'books'});
  assert.deepEqual(await titlesFor(buyer, {category: 'books'}), ['Review book']);
});

test('a search needs each of its words, in the title or the description', async () => {
  await post(await postTitles('Navy pants'), {title: 'Navy top', description: 'Size medium'});
  assert.deepEqual(await titlesFor(buyer, {q: ' MEDIUM  nav'}), ['Navy top']);
});

test('a search ignores accents and curly quotes', async () => {
  await postTitles('Women’s café clogs');
  assert.deepEqual(await titlesFor(buyer, {q: "women's cafe"}), ['Women’s café clogs']);
});

for (const [q, title] of [
  ['%', '100% cotton'],
  ['_', 'Size_M'],
  ['\\', 'Top\\pants'],
]) {
  test(`${q} in a search is a plain character`, async () => {
    await postTitles('Plain top', title);
    assert.deepEqual(await titlesFor(buyer, {q}), [title]);
  });
}

test('mine lists only her own', async () => {
  await postTitles('Not hers');
  assert.deepEqual(await titlesFor(await postTitles('Hers'), {mine: true}), ['Hers']);
});

test('a made-up cursor is refused', async () => {
  assertRefused(await buyer.get('/listings?cursor=abc'), 400, 'badRequest', /cursor/);
});
