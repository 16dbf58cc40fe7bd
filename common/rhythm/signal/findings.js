import {hasExtraPWaves, hasFastOddRun, hasPause, hasPWaves, hasVaryingPr, isRegular, isWide} from './signs.js';

const BLOCKS = ['avb2', 'avb3'];
// In these, what repeats before each QRS is a flutter wave or the last beat's T wave.
const HIDE_P_WAVES = ['aflutter', 'svt', 'vt'];

// Each check sees the strip's features, overlaid by its label and its measurements as shown.
const CHECKS = {
  regular: isRegular,
  irregular: (strip) => !isRegular(strip),
  slow: ({rateBpm}) => rateBpm < 60,
  fast: ({rateBpm}) => rateBpm > 100,
  pause: (strip) => strip.label !== 'afib' && hasPause(strip),
  pBeforeEachQrs: ({prMs, pShare, oddShare}) => prMs !== null && pShare === 1 && oddShare === 0,
  noPWaves: (strip) => !BLOCKS.includes(strip.label) && (HIDE_P_WAVES.includes(strip.label) || !hasPWaves(strip)),
  extraPWaves: (strip) =>
    BLOCKS.includes(strip.label) ? strip.extraPsPerBeat > 0 : strip.prMs !== null && hasExtraPWaves(strip),
  flutterWaves: ({label, flutterLikeness}) => label === 'aflutter' && flutterLikeness > 0.3,
  longPr: ({prMs}) => prMs > 200,
  varyingPr: (strip) => BLOCKS.includes(strip.label) && (hasVaryingPr(strip) || !hasPWaves(strip)),
  narrowQrs: (strip) => !isWide(strip),
  wideQrs: isWide,
  earlyOddBeats: ({oddestUnlikeness, oddestGapBefore}) => oddestUnlikeness > 0.2 && oddestGapBefore < 0.9,
  runOfOddBeats: hasFastOddRun,
};

/** The rhythms that have no beats to measure, each with its one finding. */
export const FINDING_WITHOUT_BEATS = {asystole: 'noBeats', vf: 'chaotic'};

export const FINDINGS = [...Object.keys(CHECKS), ...Object.values(FINDING_WITHOUT_BEATS)];

export function listFindings(features, label, measurements) {
  const strip = {...features, ...measurements, label};
  return Object.keys(CHECKS).filter((id) => CHECKS[id](strip));
}
