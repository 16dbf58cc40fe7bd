import {readListing} from './listing.js';

const ENTRY = {title: ' Navy \n scrubs ', price: '$15', category: 'scrubs', description: '', contact: '202-555-0100'};

test('a form is tidied into what the server takes', () => {
  expect(readListing(ENTRY).values).toEqual({
    title: 'Navy scrubs',
    priceCents: 1500,
    category: 'scrubs',
    description: '',
    contact: '202-555-0100',
  });
});

test('each field at fault gets its own error', () => {
  expect(readListing({...ENTRY, title: 'x'.repeat(81), category: null}).errors).toEqual({
    title: {error: 'community.input.tooLong', most: 80},
    category: {error: 'community.input.choose'},
  });
});

test.each([
  ['XANAX2mg', 'community.barred.drugs'],
  ['DOB: 01/01/1900', 'community.barred.patient'],
  ['000-00-0000', 'community.barred.patient'],
])('%p is barred', (description, error) => {
  expect(readListing({...ENTRY, description}).errors).toMatchObject({description: {error}});
});

test.each(['Drug guide, 2026', 'Blank report sheets with MRN and DOB boxes'])('%p is allowed', (description) => {
  expect(readListing({...ENTRY, description}).values).toMatchObject({description});
});
