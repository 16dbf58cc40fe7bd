import {holdsSharedData} from '../brainSheet/rows/rows.js';
import {missingStandardRows} from '../brainSheet/templates/templates.js';
import {CARD_ROWS} from '../patients/cardRows.js';

/** The rows that she has something to say about. Code status and allergies are always said, even as not entered. */
export function reportRows(slot) {
  // A calculator can save a drip to a sheet whose Drips row she has removed.
  return [...slot.rows, ...missingStandardRows(slot)].filter(
    (row) => CARD_ROWS.includes(row.key) || Boolean(slot.values[row.key]) || holdsSharedData(slot, row),
  );
}
