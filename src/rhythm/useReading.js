import {useState} from 'react';
import {v4 as uuid} from 'uuid';
import {readStrip} from '../../common/rhythm/analyze.js';
import {useServices} from '../services/useServices.js';
import {useStores} from '../storage/useStores.js';
import {WHOLE_PHOTO} from './crop/cropBox.js';
import {historyRecord} from './history/historyRecord.js';
import {useAnalysis} from './useAnalysis.js';

/**
 * One photo's way from the camera to history. `reading` is null until there is a photo. Its `step` is 'crop',
 * 'working', 'failed' or 'done'. However often a photo is read, history holds only its latest result.
 */
export function useReading() {
  const {clock} = useServices();
  const {rhythmResults} = useStores();
  const {onDevice, progress, run, cancel} = useAnalysis();
  const [reading, setReading] = useState(null);

  function finish(done) {
    setReading({...done, step: 'done'});
    if (done.result.found) {
      rhythmResults.put(historyRecord(done));
    } else if (rhythmResults.get(done.id)) {
      rhythmResults.remove(done.id);
    }
  }

  async function read(unread) {
    setReading({...unread, step: 'working'});
    const {isCancelled, error, photo, result} = await run(unread.original, unread.box);
    if (error) {
      setReading({...unread, step: 'failed', error});
    } else if (!isCancelled) {
      finish({...unread, photo, result});
    }
  }

  function start(original) {
    const unread = {id: uuid(), capturedAt: clock.now(), onDevice, original, box: WHOLE_PHOTO};
    if (onDevice) {
      read(unread);
    } else {
      setReading({...unread, step: 'crop'});
    }
  }

  function close() {
    cancel();
    setReading(null);
  }

  function goBack() {
    if (reading.step !== 'done' && reading.result) {
      cancel();
      setReading({...reading, step: 'done'});
    } else {
      close();
    }
  }

  return {
    reading,
    progress,
    start,
    close,
    goBack,
    crop: () => setReading({...reading, step: 'crop'}),
    readCrop: (box) => read({...reading, box}),
    retry: () => read(reading),
    /** Takes another {paperSpeed}, or a monitor's {heartRate}. */
    rescale: (options) => finish({...reading, result: readStrip(reading.result.strip, options)}),
  };
}
