import pairs from '../../json/compatibility.json' with {type: 'json'};
import {checkPairs, indexPairs} from './pairTable.js';

const TABLE = indexPairs(pairs);

/**
 * The Y-site check of any number of drips, each a {drugId, drugName, bag?}. An unknown drug's id is null.
 * Gives a {drips, result, isTooStrong, note, limits, diluent, evidence} for every pair, worst first.
 */
export function checkDrips(drips) {
  return checkPairs(TABLE, drips);
}
