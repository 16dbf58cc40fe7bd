import {screen} from '@testing-library/react-native';
import {openApp, tap, type} from '../../test/app.js';

const TOPIC = {title: 'A weak heart', summary: 'Fluid backs up.', selfCare: 'Weigh daily.', getHelp: 'Call 911.'};

async function openCode(topicsByCode, connection = 'online') {
  const {network} = await openApp();
  network.server.route('GET /health-topics', ({query}) => ({topic: topicsByCode[query.icd] ?? null}), {isOpen: true});
  network.setConnection(connection);
  await tap('Library');
  await type('Search the Library', 'i509');
  await tap('I50.9');
}

test('a code’s detail shows its health topic, with no account', async () => {
  await openCode({'I50.9': TOPIC});
  expect(await screen.findByText('Weigh daily.')).toBeOnTheScreen();
});

test('a code with no topic says so', async () => {
  await openCode({});
  expect(await screen.findByText('There is no health topic for this code.')).toBeOnTheScreen();
});

test('offline, the topic gives way to the standard notice', async () => {
  await openCode({'I50.9': TOPIC}, 'offline');
  expect(await screen.findByText('Offline — try later')).toBeOnTheScreen();
});
