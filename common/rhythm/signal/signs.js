// The yes-or-no signs that a nurse looks for, from a strip's features. The rules and the findings share them.

export function isRegular({meanChange, shortestGap, longestGap}) {
  return meanChange < 0.08 && longestGap - shortestGap < 0.25;
}

export function isWide({qrsMs}) {
  return qrsMs >= 120;
}

/** Most beats have the same P wave at the same distance. */
export function hasPWaves({pShare, pClarity, steadyPrShare}) {
  return pShare >= 0.6 && pClarity >= 1.5 && steadyPrShare >= 0.3;
}

/** The P waves stand so far out of the noise that one which is missing or out of place can be believed. */
function hasClearPWaves({pClarity}) {
  return pClarity >= 6;
}

export function hasVaryingPr(features) {
  return hasClearPWaves(features) && features.steadyPrShare < 0.7;
}

export function hasExtraPWaves({extraPsPerBeat, extraPClarity, marchingShare}) {
  return extraPsPerBeat >= 0.5 && extraPClarity >= 5 && marchingShare >= 0.7;
}

/** A gap long enough to hide a dropped beat, and not the one that follows a PVC. */
export function hasPause({longestOwnGap, longestGapMs, emptyEnd, ownGapRange, extraPsPerBeat, pShare}) {
  // In 3:2 block half of the gaps are long. An early beat makes gaps as uneven, but lacks the usual P wave.
  const isGrouped = ownGapRange >= 1.55 && (extraPsPerBeat >= 0.25 || pShare === 1);
  return longestOwnGap >= 1.5 || longestGapMs >= 2000 || emptyEnd >= 1.5 || isGrouped;
}

export function hasFastOddRun({fastOddRun}) {
  return fastOddRun >= 3;
}
