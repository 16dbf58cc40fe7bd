const AFTER_EVERY_LETTER = '~';

/**
 * Sorted `terms`, and beside each the `rows` that hold it, such as "3,17,42". Rows stay as text until a search
 * needs them, so a table of a million rows loads at once. A span is the `[from, to)` of some neighbouring terms.
 */
export function buildTable(termsOfEachRow) {
  const rowsByTerm = new Map();
  termsOfEachRow.forEach((terms, row) => {
    new Set(terms).forEach((term) => {
      if (!rowsByTerm.has(term)) {
        rowsByTerm.set(term, []);
      }
      rowsByTerm.get(term).push(row);
    });
  });
  const terms = [...rowsByTerm.keys()].sort();
  return {terms, rows: terms.map((term) => rowsByTerm.get(term).join())};
}

function positionOf({terms}, term) {
  let low = 0;
  let high = terms.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (terms[middle] < term) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

export function spanEqualTo(table, term) {
  const from = positionOf(table, term);
  return [from, table.terms[from] === term ? from + 1 : from];
}

export function spanStartingWith(table, start) {
  const from = positionOf(table, start);
  return [from, table.terms[from]?.startsWith(start) ? positionOf(table, start + AFTER_EVERY_LETTER) : from];
}

export function rowsIn(table, ...spans) {
  return JSON.parse(`[${spans.flatMap(([from, to]) => table.rows.slice(from, to)).join()}]`);
}

/** Each letter that follows `start` in some term. */
export function lettersAfter(table, start) {
  const letters = [];
  const [, end] = spanStartingWith(table, start);
  let [, position] = spanEqualTo(table, start);
  while (position < end) {
    const letter = table.terms[position][start.length];
    letters.push(letter);
    position = positionOf(table, start + letter + AFTER_EVERY_LETTER);
  }
  return letters;
}
