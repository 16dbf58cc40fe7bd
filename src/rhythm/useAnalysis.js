import {useEffect, useRef, useState} from 'react';
import {useJob} from '../api/useJob.js';
import {useServices} from '../services/useServices.js';
import {cropPhoto} from './crop/cropBox.js';

const AS_JPEG = {headers: {'Content-Type': 'image/jpeg'}};

/**
 * Reads a photo on the phone or, if the phone can't, on the server.
 * `run(original, box)` resolves to the cropped {photo, result}, to {error} or to {isCancelled: true}.
 */
export function useAnalysis() {
  const {rhythmModel} = useServices();
  const job = useJob();
  const [onDevice] = useState(() => rhythmModel.canRun());
  const [progress, setProgress] = useState(0);
  const running = useRef(null);
  useEffect(() => () => running.current?.abort(), []);

  async function readOnPhone(photo, signal) {
    const result = await rhythmModel.analyze(await photo.toImage(), {signal, onProgress: setProgress});
    return {photo, result};
  }

  async function readOnServer(photo, signal) {
    if (signal.aborted) {
      return {isCancelled: true};
    }
    const {data, error} = await job.run('/rhythm/analyze', photo.jpeg, AS_JPEG);
    return error ? {error} : {photo, result: data};
  }

  async function run(original, box) {
    running.current = new AbortController();
    const {signal} = running.current;
    const read = onDevice ? readOnPhone : readOnServer;
    setProgress(0);
    const outcome = await cropPhoto(original, box)
      .then((photo) => read(photo, signal))
      .catch(() => ({error: 'rhythm.failed'}));
    return signal.aborted ? {isCancelled: true} : outcome;
  }

  function cancel() {
    running.current?.abort();
    job.cancel();
  }

  return {onDevice, progress, run, cancel};
}
