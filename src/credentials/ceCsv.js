import Papa from 'papaparse';
import {oldestFirst} from './ceHours.js';

export const CE_COLUMNS = ['date', 'title', 'provider', 'hours'];

// The library's own pattern misses a formula that has a line break in it.
const STARTS_A_FORMULA = /^[=+\-@\t\r]/;

export function ceCsv(entries, t) {
  const fields = CE_COLUMNS.map((column) => t(`credentials.form.${column}`));
  const data = oldestFirst(entries).map((entry) => CE_COLUMNS.map((column) => entry[column]));
  // Without the mark, Excel garbles accented letters.
  return Papa.BYTE_ORDER_MARK + Papa.unparse({fields, data}, {escapeFormulae: STARTS_A_FORMULA});
}
