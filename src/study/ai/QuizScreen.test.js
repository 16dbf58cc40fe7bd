import {screen} from '@testing-library/react-native';
import {tap} from '../../../test/app.js';
import {openQuizTopics} from '../../../test/study.js';

async function startQuiz() {
  const opened = await openQuizTopics();
  await tap('Heart failure', 'Start quiz');
  await screen.findByText('AI-written');
  return opened;
}

test('the rationale shows only once she has answered', async () => {
  await startQuiz();
  expect(screen.queryByText('It is wasted.')).toBeNull();
  await tap('Lipase');
  expect(screen.getByText('It is wasted.')).toBeOnTheScreen();
});

test('trying a missed question again leaves her first score', async () => {
  await startQuiz();
  await tap('Lipase', 'Next', 'Upright', 'See score', 'Try the missed ones again', 'Potassium', 'See score');
  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  expect(screen.queryByText('Try the missed ones again')).toBeNull();
});

test('a report names the question that she is on', async () => {
  const {server} = await startQuiz();
  await tap('Potassium', 'Next', 'Report', 'Unsafe', 'Send report');
  await screen.findByText('Reported');
  expect(server.requestsTo('POST /study/job/report')[0].body).toEqual({reason: 'unsafe', question: 1});
});

test('a report that couldn’t be sent doesn’t look sent', async () => {
  const {phone} = await startQuiz();
  phone.network.setConnection('offline');
  await tap('Report', 'Send report');
  expect(await screen.findByText('Offline — try later')).toBeOnTheScreen();
  expect(screen.queryByText('Reported')).toBeNull();
});
