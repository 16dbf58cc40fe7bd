import {clamp} from '../numbers.js';

// A monitor's perspective can't be undone, so its beats look less even than they are.
const MONITOR_QUALITY = 0.85;
// Low enough that the reading is always shown as uncertain.
const DOUBTFUL_SCALE_QUALITY = 0.49;

/**
 * How far a reading of these samples can be trusted, from 0 to 1, beside a reading of the clean signal.
 * `whole` is the trace before its longest clear stretch was chosen, and `repairs` counts the tips that were redrawn.
 */
export function qualityOf(samples, {source, samples: whole, repairs = 0, isScaleDoubtful}) {
  const unseenShare = samples.filter(({isSeen}) => !isSeen).length / samples.length;
  const lostShare = 1 - samples.length / whole.length;
  const doubt = 3 * unseenShare + Math.max(0, 0.4 * (lostShare - 0.1)) + Math.min(0.2, 0.03 * repairs);
  return (
    clamp(1 - doubt, 0.3, isScaleDoubtful ? DOUBTFUL_SCALE_QUALITY : 1) * (source === 'monitor' ? MONITOR_QUALITY : 1)
  );
}
