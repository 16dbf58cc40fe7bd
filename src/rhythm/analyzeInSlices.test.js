import {analyze} from '../../common/rhythm/analyze.js';
import {stripPicture} from '../../test/stripPicture.js';
import {analyzeInSlices} from './analyzeInSlices.js';

const picture = stripPicture({seconds: 3});

test('pausing changes nothing in the result', async () => {
  expect(await analyzeInSlices(picture)).toEqual(analyze(picture));
});

test('a cancelled reading stops at its next pause', async () => {
  const reading = new AbortController();
  const onProgress = jest.fn(() => reading.abort());
  await expect(analyzeInSlices(picture, {onProgress, signal: reading.signal})).rejects.toThrow('cancelled');
  expect(onProgress).toHaveBeenCalledTimes(1);
});
