import {hasExtraPWaves, hasFastOddRun, hasPause, hasPWaves, hasVaryingPr, isWide} from './signs.js';

/** The labels that would stop a nurse from looking further. */
export const REASSURING = ['sinus', 'sinus-brady', 'sinus-tachy', 'avb1', 'pvc'];

/** In 2:1 block the rate is slow, and the blocked P lies halfway between the others, perhaps right on the T wave. */
function mayHideBlockedP({rateBpm, halfwayBump, tFromHalfwayMs}) {
  return rateBpm < 40 || (rateBpm < 55 && tFromHalfwayMs < 64) || (rateBpm < 65 && halfwayBump > 0.38);
}

/** An escape rhythm is slow, so the slow need firmer proof that the P waves drive the beats. */
function mayBeEscapeRhythm({rateBpm, pShare, steadyPrShare, prMs}) {
  return rateBpm < 60 && (pShare < 0.75 || steadyPrShare < 0.6 || prMs > 340);
}

/** Where a slow rhythm has spare P waves, what looks like a PVC may be one more of them. */
function mayCountPAsBeat({rateBpm, extraPsPerBeat, oddShare}) {
  return rateBpm < 60 && oddShare > 0 && extraPsPerBeat >= 0.35;
}

function mayBeHeartBlock(features) {
  return (
    mayCountPAsBeat(features) ||
    mayBeEscapeRhythm(features) ||
    mayHideBlockedP(features) ||
    hasExtraPWaves(features) ||
    hasVaryingPr(features) ||
    hasPause(features)
  );
}

function mayBeVt(features) {
  const {rateBpm, crispness, offBaseline} = features;
  const isFastAndBroad = rateBpm > 115 && (isWide(features) || crispness < 0.25);
  return hasFastOddRun(features) || rateBpm > 165 || isFastAndBroad || offBaseline > 0.38;
}

/** Over a few beats, P waves can line up by chance, and a dropped beat can be just off the strip. */
function hasEnoughBeats({beatCount, rateBpm}) {
  return beatCount >= 4 && (beatCount * 60) / rateBpm >= 4.4;
}

/** Whatever the network says, good news needs a P wave before the beats, and no sign of heart block or VT. */
export function mayReassure(label, features) {
  const explainsTheBeats = features.oddShare <= (label === 'pvc' ? 0.6 : 0.35);
  const hasProof = explainsTheBeats && hasEnoughBeats(features) && hasPWaves(features);
  return hasProof && !mayBeHeartBlock(features) && !mayBeVt(features);
}
