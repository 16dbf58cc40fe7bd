import {isAboveLimit} from './pairTable.js';
import {findYSiteDrug} from './ySiteDrugs.js';

// What is known of a drip's bag, best first: the one that is hanging, her unit's, or the standard ones.
function possibleBags({drugId, bag, unitBags = []}) {
  if (bag) {
    return {whose: 'hanging', bags: [bag]};
  }
  return unitBags.length > 0
    ? {whose: 'unit', bags: unitBags}
    : {whose: 'standard', bags: findYSiteDrug(drugId).adult?.bags ?? []};
}

/** The {drugName, whose} of each of the drips whose bag is, or may be, above one of the limits. */
export function strongerBags({limits, drips}) {
  return limits.flatMap((limit) =>
    drips
      .filter(({drugId}) => drugId === limit.drug)
      .map((drip) => ({drugName: drip.drugName, ...possibleBags(drip)}))
      .filter(({bags}) => bags.some((bag) => isAboveLimit({drugId: limit.drug, bag}, limit))),
  );
}
