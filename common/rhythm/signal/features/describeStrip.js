import {atrialFeatures} from './atria.js';
import {timingFeatures} from './timing.js';
import {oddBeatFeatures, shapeFeatures} from './ventricles.js';
import {wholeTraceFeatures} from './wholeTrace.js';

/** The named numbers by which the network and the rules judge a surveyed strip. */
export function describeStrip(strip) {
  return {
    ...timingFeatures(strip),
    ...shapeFeatures(strip),
    ...oddBeatFeatures(strip),
    ...atrialFeatures(strip),
    ...wholeTraceFeatures(strip),
  };
}
