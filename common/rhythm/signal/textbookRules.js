import {hasExtraPWaves, hasPause, hasPWaves, isRegular, isWide} from './signs.js';

function isVt(features) {
  const {rateBpm, bulkMs, crispness} = features;
  const isBroad = isWide(features) && bulkMs > 45 && crispness < 0.3;
  return rateBpm > 100 && isRegular(features) && isBroad && (rateBpm > 140 || !hasPWaves(features));
}

function isSvt(features) {
  return features.rateBpm > 165 && isRegular(features) && !isWide(features) && features.crispness > 0.3;
}

function isCompleteBlock(features) {
  return features.rateBpm < 60 && isRegular(features) && hasExtraPWaves(features) && features.steadyPrShare < 0.6;
}

function isTwoToOneBlock(features) {
  const {halfwayBump, steadyPrShare, rateBpm} = features;
  return rateBpm < 60 && hasPWaves(features) && steadyPrShare > 0.8 && hasExtraPWaves(features) && halfwayBump > 0.5;
}

/** The P waves march on through a pause. */
function isDroppedBeat(features) {
  const {extraPClarity, marchingShare, psPerBeat, oddShare} = features;
  const marchesOn = extraPClarity >= 7 && marchingShare === 1 && psPerBeat > 0.8 && psPerBeat < 2.1;
  return hasPause(features) && features.ownGapRange > 1.5 && oddShare === 0 && marchesOn;
}

function isJunctional(features) {
  const {rateBpm, pMv, prMs, extraPsPerBeat, atrialNoiseMv, meanChange} = features;
  const hasNoSinusP = Math.abs(pMv) < 0.015 || (pMv < 0 && prMs < 120);
  const isQuiet = extraPsPerBeat === 0 && atrialNoiseMv < 0.006;
  return rateBpm <= 100 && meanChange < 0.03 && !isWide(features) && hasNoSinusP && isQuiet;
}

const RULES = [
  {label: 'vt', applies: isVt},
  {label: 'svt', applies: isSvt},
  {label: 'avb3', applies: isCompleteBlock},
  {label: 'avb2', applies: isTwoToOneBlock},
  {label: 'avb2', applies: isDroppedBeat},
  {label: 'junctional', applies: isJunctional},
];

/** The rhythm, among those with too few patients to learn from, whose textbook picture the strip shows, if any. */
export function textbookRhythm(features) {
  return RULES.find((rule) => rule.applies(features))?.label;
}
