import {hasExtraPWaves, hasFastOddRun, hasPause, hasPWaves, hasVaryingPr, isWide} from './signs.js';

/** The labels that would stop a nurse from looking further. */
export const REASSURING = ['sinus', 'sinus-brady', 'sinus-tachy', 'avb1', 'pvc'];

function mayBeHeartBlock(features) {
  const mayHideBlockedP = features.rateBpm < 40 || (features.rateBpm < 75 && features.halfwayBump > 0.4);
  return mayHideBlockedP || hasExtraPWaves(features) || hasVaryingPr(features) || hasPause(features);
}

function mayBeVt(features) {
  return hasFastOddRun(features) || (features.rateBpm > 110 && isWide(features) && features.bulkMs > 45);
}

/** Whatever the network says, good news needs a P wave before the beats, and no sign of heart block or VT. */
export function mayReassure(features) {
  return hasPWaves(features) && !mayBeHeartBlock(features) && !mayBeVt(features);
}
