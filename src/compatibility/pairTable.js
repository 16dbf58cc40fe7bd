import {strengthIn} from '../../common/units.js';

// No data ranks above variable, because it forbids running together and variable only might.
const WORST_FIRST = ['I', 'ND', 'V', 'C'];
const NO_DATA = {result: 'ND', note: '', limits: [], diluent: null, evidence: []};

function pairKey(drugA, drugB) {
  return drugA < drugB ? `${drugA}|${drugB}` : `${drugB}|${drugA}`;
}

export function indexPairs(pairs) {
  return new Map(pairs.map((pair) => [pairKey(pair.drugA, pair.drugB), pair]));
}

// A bag in a unit that doesn't convert can't be shown to be within the limit.
export function isAboveLimit({drugId, bag}, limit) {
  if (!bag || drugId !== limit.drug) {
    return false;
  }
  const strength = strengthIn(bag, limit.amountUnit);
  return strength === null || strength > strengthIn(limit, limit.amountUnit);
}

function checkPair(table, drips) {
  const {result, note, limits, diluent, evidence} = table.get(pairKey(drips[0].drugId, drips[1].drugId)) ?? NO_DATA;
  const isTooStrong = limits.some((limit) => drips.some((drip) => isAboveLimit(drip, limit)));
  return {drips, result: isTooStrong ? 'ND' : result, isTooStrong, note, limits, diluent, evidence};
}

/** A finding for every pair of drips, worst first. */
export function checkPairs(table, drips) {
  const findings = drips.flatMap((first, index) =>
    drips.slice(index + 1).map((second) => checkPair(table, [first, second])),
  );
  return WORST_FIRST.flatMap((result) => findings.filter((finding) => finding.result === result));
}

/** Each drug's lowest limit: the strength up to which all of the findings hold. */
export function strictestLimits(findings) {
  const byDrug = new Map();
  for (const limit of findings.flatMap((finding) => finding.limits)) {
    const lowest = byDrug.get(limit.drug);
    if (!lowest || strengthIn(limit, limit.amountUnit) < strengthIn(lowest, limit.amountUnit)) {
      byDrug.set(limit.drug, limit);
    }
  }
  return [...byDrug.values()];
}
