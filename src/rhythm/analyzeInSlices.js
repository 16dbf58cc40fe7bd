import {analyzeInSteps} from '../../common/rhythm/analyze.js';

// A pause can cost a whole frame, so shorter slices would spend most of the wait idle.
const SLICE_MS = 30;

/** Runs the analyser with pauses in which the screen can draw and take a tap. Rejects once `signal` is aborted. */
export async function analyzeInSlices(image, {onProgress, signal} = {}) {
  const steps = analyzeInSteps(image);
  let step = {value: 0, done: false};
  while (!step.done) {
    onProgress?.(step.value);
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (signal?.aborted) {
      throw new Error('The reading was cancelled');
    }
    const sliceEnd = Date.now() + SLICE_MS;
    do {
      step = steps.next();
    } while (!step.done && Date.now() < sliceEnd);
  }
  return step.value;
}
