import {screen} from '@testing-library/react-native';
import {chooseFromMenu, openApp, tap, type} from '../../../test/app.js';
import {openMarketplace, testListing} from '../../../test/marketplace.js';

async function openTwoPages() {
  const older = [testListing({id: 'l2', title: 'Older clogs'})];
  const {server, phone} = await openMarketplace([testListing()]);
  server.route('GET /listings', ({query}) =>
    query.cursor ? {listings: older, nextCursor: null} : {listings: [testListing()], nextCursor: '7'},
  );
  await chooseFromMenu('More options', 'Refresh');
  return {older, phone};
}

test('signed out, it says why it cannot work', async () => {
  await openApp();
  await tap('Marketplace');
  expect(screen.getByText('Sign in to use this')).toBeOnTheScreen();
});

test('an empty marketplace says what it is for', async () => {
  await openMarketplace();
  expect(screen.getByText('Nothing for sale yet')).toBeOnTheScreen();
});

test('with no subscription she can read a listing', async () => {
  await openMarketplace([testListing()], {paid: false});
  await tap('Navy scrubs');
  expect(screen.getByText('555-0100')).toBeOnTheScreen();
});

test('the list follows her search and category', async () => {
  const {server} = await openMarketplace();
  server.route('GET /listings', ({query}) => ({listings: [testListing({title: `${query.q} in ${query.category}`})]}));
  await tap('Books');
  await type('Search listings', ' review ');
  expect(await screen.findByText('review in books')).toBeOnTheScreen();
});

test('the next page is added under the first', async () => {
  await openTwoPages();
  await tap('Show more');
  expect(screen.getAllByText(/Navy scrubs|Older clogs/)).toHaveLength(2);
  expect(screen.queryByText('Show more')).toBeNull();
});

test('coming back from a listing keeps the later pages, and reads them again', async () => {
  const {older} = await openTwoPages();
  await tap('Show more', 'Navy scrubs');
  older[0].title = 'Older clogs, reduced';
  await tap('Go back');
  expect(await screen.findByText('Older clogs, reduced')).toBeOnTheScreen();
});

test('a page that failed can be tried again', async () => {
  const {phone} = await openTwoPages();
  phone.network.setConnection('portal');
  await tap('Show more');
  phone.network.setConnection('online');
  await tap('Try again');
  expect(await screen.findByText('Older clogs')).toBeOnTheScreen();
});

test('a listing that has just gone says so', async () => {
  const {listings} = await openMarketplace([testListing()]);
  listings.pop();
  await tap('Navy scrubs');
  expect(screen.getByText('This listing is no longer available')).toBeOnTheScreen();
});

test('she can report a listing', async () => {
  const {server} = await openMarketplace([testListing()]);
  server.route('POST /reports', () => undefined);
  await tap('Navy scrubs', 'Report listing', 'Scam or spam', 'Send report');
  expect(screen.getByText('Report sent. Thank you.')).toBeOnTheScreen();
  expect(server.requestsTo('POST /reports')[0].body).toEqual({
    kind: 'listing',
    subjectId: 'l1',
    reason: 'scam',
    note: '',
  });
});

test('blocking a seller returns to a list without them', async () => {
  const {server, listings} = await openMarketplace([testListing()]);
  server.route('PUT /blocks/s1', () => listings.pop());
  await tap('Navy scrubs', 'Block seller', 'Block');
  expect(await screen.findByText('Nothing for sale yet')).toBeOnTheScreen();
});
