import {NavigationContext} from '@react-navigation/native';
import {renderHook} from '@testing-library/react-native';
import {ApiContext} from './useApi.js';
import {useJob} from './useJob.js';

const RUNNING = {status: 202, data: {jobId: 'one'}};
const DONE = {status: 200, data: {answer: 42}};
const OFFLINE = {error: 'api.offline'};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts a job whose calls get these results in turn, and the last one ever after. */
function startJob(...results) {
  const api = {request: async () => (results.length > 1 ? results.shift() : results[0])};
  const wrapper = ({children}) => (
    <NavigationContext value={{}}>
      <ApiContext value={api}>{children}</ApiContext>
    </NavigationContext>
  );
  const {result, unmount} = renderHook(useJob, {wrapper});
  const job = result.current.run('/study', {});
  return {unmount, outcome: () => jest.runAllTimersAsync().then(() => job)};
}

test('a job is polled until it is done', async () => {
  expect(await startJob(RUNNING, RUNNING, DONE).outcome()).toEqual(DONE);
});

test('a job outlasts a short loss of signal', async () => {
  expect(await startJob(RUNNING, OFFLINE, OFFLINE, DONE).outcome()).toEqual(DONE);
});

test('a longer loss of signal ends as offline', async () => {
  expect(await startJob(RUNNING, OFFLINE).outcome()).toEqual(OFFLINE);
});

test('a job that never ends is given up', async () => {
  expect(await startJob(RUNNING).outcome()).toEqual({error: 'api.tooSlow'});
});

test('closing the screen cancels its job', async () => {
  const {unmount, outcome} = startJob(RUNNING);
  unmount();
  expect(await outcome()).toEqual({isCancelled: true});
});
