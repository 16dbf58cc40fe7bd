import {screen} from '@testing-library/react-native';
import {signInWithCode} from '../../../test/account.js';
import {tap, type} from '../../../test/app.js';
import {openMarketplace} from '../../../test/marketplace.js';
import {testSlot} from '../../../test/patients.js';

async function fillIn({title = 'Pocket Doppler', price = '$1,200.50'} = {}) {
  await tap('Sell');
  await type('Title', title);
  await type('Price', price);
  await tap('Gear');
  await type('How buyers reach you', '555-0100');
}

async function openHerListing() {
  const opened = await openMarketplace();
  await fillIn();
  await tap('Post listing', 'Pocket Doppler');
  return opened;
}

test('selling needs a subscription', async () => {
  await openMarketplace([], {paid: false});
  await tap('Sell');
  expect(screen.getByRole('button', {name: 'See plans'})).toBeOnTheScreen();
});

test('the form says what is barred', async () => {
  await openMarketplace();
  await tap('Sell');
  expect(screen.getByText('Prescription drugs and patient information are not allowed.')).toBeOnTheScreen();
});

test('a posted listing is in the list when the form closes', async () => {
  await openMarketplace();
  await fillIn();
  await tap('Post listing');
  expect(await screen.findByText('$1,200.50')).toBeOnTheScreen();
});

test.each([
  ['Price', {price: '-5'}, "This can't be negative."],
  ['Title', {title: 'x'.repeat(81)}, 'Use at most 80 characters.'],
])('a bad %s gets its error, and stays as typed', async (label, entry, message) => {
  await openMarketplace();
  await fillIn(entry);
  await tap('Post listing');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveDisplayValue(Object.values(entry)[0]);
});

test('posting again after a lost reply makes one listing', async () => {
  const {phone, listings} = await openMarketplace();
  await fillIn();
  phone.network.setConnection('losingReplies');
  await tap('Post listing');
  expect(screen.getByText('Offline — try later')).toBeOnTheScreen();
  phone.network.setConnection('online');
  await tap('Post listing');
  expect(listings).toHaveLength(1);
});

test('having to sign in again loses no typing', async () => {
  const {server, phone} = await openMarketplace();
  await fillIn();
  server.sessions.clear();
  await tap('Post listing');
  await signInWithCode(phone);
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Pocket Doppler');
});

test("a patient's name is not sent without a question", async () => {
  const {listings} = await openMarketplace([], {slots: [testSlot({name: 'Test Patient'})]});
  await fillIn({title: 'Walker from Test Patient'});
  await tap('Post listing', 'Keep editing');
  expect(listings).toEqual([]);
});

test('an edit shows on the listing', async () => {
  await openHerListing();
  await tap('Edit');
  await type('Price', '0');
  await tap('Save');
  expect(await screen.findByText('Free')).toBeOnTheScreen();
});

test('she can mark her listing sold', async () => {
  const {server, listings} = await openHerListing();
  server.route('POST /listings/:id/sold', () => Object.assign(listings[0], {status: 'sold'}));
  await tap('Mark sold');
  expect(screen.getByText('Sold')).toBeOnTheScreen();
});

test('she can remove her listing', async () => {
  const {server, listings} = await openHerListing();
  server.route('DELETE /listings/:id', () => listings.pop());
  await tap('Remove listing', 'Remove');
  expect(await screen.findByText('Nothing for sale yet')).toBeOnTheScreen();
});
