import {act, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import ethicsTopics from '../../json/ethicsTopics.json' with {type: 'json'};
import {openApp, tap, type} from '../../test/app.js';

async function openFreeAndOffline(tool) {
  const phone = await openApp({paid: false});
  await act(async () => phone.network.setConnection('offline'));
  await tap(tool);
}

test('there are at least 20 practice and ethics topics', () => {
  expect(ethicsTopics.length).toBeGreaterThanOrEqual(20);
});

test.each(ethicsTopics)('$name says what to do, where to turn and where states differ', ({sections}) => {
  expect(sections.map(({title}) => title)).toEqual(['What to do now', 'Where to turn', 'Where states differ']);
});

test('a free user with no signal finds a topic by a word in its text', async () => {
  await openFreeAndOffline('Practice and Ethics');
  await type('Search topics', 'osha');
  await tap('Workplace violence');
  expect(screen.getByText('Get to an exit and call for help.')).toBeOnTheScreen();
});

test('a topic about her words comes before one that only mentions them', async () => {
  await openFreeAndOffline('Practice and Ethics');
  await type('Search topics', 'board complaint');
  const [first] = screen.getAllByText(/A complaint to your board|Patient abandonment/);
  expect(first).toHaveTextContent('A complaint to your board');
});

test('a search with no match says so', async () => {
  await openFreeAndOffline('Practice and Ethics');
  await type('Search topics', 'zzz');
  expect(screen.getByText(/No topic matches/)).toBeOnTheScreen();
});

test('a free user with no signal reads her Weingarten rights', async () => {
  await openFreeAndOffline('Unionize');
  await tap('Weingarten rights');
  expect(screen.getByText(/Ask for your representative/)).toBeOnTheScreen();
});

test('a contact that the phone can’t open shows its address', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No browser'));
  await openFreeAndOffline('Unionize');
  await tap('National Labor Relations Board');
  expect(screen.getByText("This phone couldn't open https://www.nlrb.gov")).toBeOnTheScreen();
});
