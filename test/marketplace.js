import {openSignedIn} from './account.js';
import {tap} from './app.js';
import {createTestServer, refuse} from './server/testServer.js';

export function testListing(changes) {
  const seller = {id: 's1', handle: 'night_owl', role: 'cna'};
  return {
    id: 'l1',
    title: 'Navy scrubs',
    priceCents: 1500,
    category: 'scrubs',
    description: '',
    contact: '555-0100',
    status: 'active',
    createdAt: 0,
    seller,
    ...changes,
  };
}

/** Opens the Marketplace on a server that holds `listings`, and adds what she posts to them. */
export async function openMarketplace(listings = [], options = {}) {
  const server = createTestServer();
  server.route('GET /account', ({user}) => ({...user, handle: 'test_nurse'}));
  server.route('GET /listings', () => ({listings, nextCursor: null}));
  server.route(
    'GET /listings/:id',
    ({params}) => listings.find(({id}) => id === params.id) ?? refuse(404, 'noSuchListing'),
  );
  server.route('PUT /listings/:id', ({params: {id}, body, user}) => {
    if (!listings.some((listing) => listing.id === id)) {
      listings.push(testListing({id, seller: {id: user.id, handle: 'test_nurse'}}));
    }
    return Object.assign(
      listings.find((listing) => listing.id === id),
      body,
    );
  });
  const phone = await openSignedIn({server, ...options});
  await tap('Marketplace');
  return {server, phone, listings};
}
