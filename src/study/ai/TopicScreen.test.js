import {screen} from '@testing-library/react-native';
import roles from '../../../json/roles.json' with {type: 'json'};
import topicsByRole from '../../../json/study/topics.json' with {type: 'json'};
import {findControl, openApp, relaunch, tap, type} from '../../../test/app.js';
import {testSlot} from '../../../test/patients.js';
import {refuse, reply} from '../../../test/server/testServer.js';
import {createStudyServer, openQuizTopics} from '../../../test/study.js';

function sentBodies(server) {
  return server.requestsTo('POST /study').map(({body}) => body);
}

test('"mrs brown in 412 has chf" leaves the phone with no name and no number', async () => {
  const {server} = await openQuizTopics();
  await type('Your own topic', 'mrs brown in 412 has chf');
  await tap('Start quiz');
  expect(sentBodies(server)).toEqual([{kind: 'quiz', role: 'rn', topic: 'in has chf'}]);
});

test('she sees what will be sent, and what won’t', async () => {
  await openQuizTopics();
  await type('Your own topic', 'mrs brown in 412 has chf');
  expect(screen.getByText('in has chf')).toBeOnTheScreen();
  expect(screen.getByText('Left out: mrs, brown, 412')).toBeOnTheScreen();
});

test('a current patient’s name stays on the phone, though it is an ordinary word', async () => {
  const {server} = await openQuizTopics({slots: [testSlot({name: 'Test Patient'})]});
  await type('Your own topic', 'Test’s potassium');
  await tap('Start quiz');
  expect(sentBodies(server)[0].topic).toBe('potassium');
});

test.each([
  [
    'her patients are locked',
    (phone) =>
      jest.spyOn(phone.storage, 'getMany').mockImplementation(async (keys) => {
        if (keys.includes('vault/slots/slot-A')) {
          throw new Error('Locked');
        }
        return Object.fromEntries(keys.map((key) => [key, phone.storage.texts.get(key) ?? null]));
      }),
  ],
  ['a patient’s record is damaged', (phone) => phone.storage.texts.set('vault/slots/slot-A', 'damaged')],
])('when %s, only suggested topics are offered', async (_name, spoil) => {
  const {phone} = await openQuizTopics({slots: [testSlot(), testSlot({letter: 'B'})]});
  spoil(phone);
  await relaunch(phone);
  await tap('Study', 'Quiz me');
  expect(screen.queryByLabelText('Your own topic')).toBeNull();
  expect(await findControl('Sepsis')).toBeOnTheScreen();
});

test.each([
  ['nothing', '', /Choose a topic, or/],
  ['only a name', 'Mrs Brown', /None of that can be sent/],
  ['a pasted page', 'pain '.repeat(500), /too long/],
])('typing %s sends nothing, and says why', async (_name, text, message) => {
  const {server} = await openQuizTopics();
  await type('Your own topic', text);
  await tap('Start quiz');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(sentBodies(server)).toEqual([]);
});

test('every role has suggested topics', () => {
  expect(topicsByRole.flatMap((group) => group.roles).sort()).toEqual(roles.map(({id}) => id).sort());
});

test('a suggested topic is sent with her role', async () => {
  const {server} = await openQuizTopics({role: 'studentCna'});
  await tap('Safe transfers', 'Start quiz');
  expect(sentBodies(server)).toEqual([{kind: 'quiz', role: 'studentCna', topic: 'Safe transfers'}]);
});

test.each([
  ['aiTooSlow', 'The AI took too long'],
  ['aiCutOff', 'The reply was cut off'],
  ['aiMalformed', "The reply couldn't be used"],
  ['interrupted', 'That was interrupted'],
])('%s gives a message, and a retry that works', async (code, message) => {
  const {server} = await openQuizTopics();
  const recover = server.route('GET /study/:jobId', () => refuse(503, code));
  await tap('Sepsis', 'Start quiz');
  await screen.findByText(message);
  recover();
  await tap('Try again');
  expect(await screen.findByText('Which lab comes first?')).toBeOnTheScreen();
});

test('the daily limit is named', async () => {
  const {server} = await openQuizTopics();
  server.route('POST /study', () => refuse(429, 'dailyLimit'));
  await tap('Sepsis', 'Start quiz');
  expect(await screen.findByText(/30 quizzes and explanations/)).toBeOnTheScreen();
});

test('offline, she is told so and keeps what she typed', async () => {
  const {phone} = await openQuizTopics();
  phone.network.setConnection('offline');
  await type('Your own topic', 'chest tubes');
  await tap('Start quiz');
  await screen.findByText('Offline — try later');
  await tap('Change topic');
  expect(screen.getByLabelText('Your own topic')).toHaveDisplayValue('chest tubes');
});

test('she can cancel the wait', async () => {
  await openQuizTopics({server: createStudyServer(reply(202, {}))});
  await tap('Sepsis', 'Start quiz', 'Cancel');
  expect(await findControl('Start quiz')).toBeOnTheScreen();
});

test('with no account, she is asked to sign in', async () => {
  await openApp();
  await tap('Study', 'Quiz me');
  expect(screen.getByText('Sign in to use this')).toBeOnTheScreen();
});
