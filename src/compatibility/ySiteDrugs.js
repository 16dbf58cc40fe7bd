import {searchByName} from '../../common/searchByName.js';
import infusions from '../../json/drugs.json' with {type: 'json'};
import ySite from '../../json/ySiteDrugs.json' with {type: 'json'};

const DRUGS = [...infusions, ...ySite.drugs];

export function findYSiteDrug(drugId) {
  return DRUGS.find((drug) => drug.id === drugId) ?? null;
}

/** What the label says, for a drug that may share a line with nothing. */
export function ownLineReason(drugId) {
  return ySite.ownLine[drugId] ?? null;
}

/** Drugs with a name that starts as typed, exact names first. A near miss finds nothing: it may be another drug. */
export function searchYSiteDrugs(text) {
  return searchByName(DRUGS, text);
}
