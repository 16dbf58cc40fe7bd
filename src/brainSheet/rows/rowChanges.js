import {formatWeight} from '../../../common/formatDose.js';
import {TAKING_REPORT_MS} from '../../patients/takingReport.js';

// A slot's `rowEdits` holds, by row key, when the row was first filled, when it was last edited, and what it `was`.

const WORD_BREAK = /^[.,;]?\s+/;

/** What a text, pick or weight row reads. */
function rowText(slot, row) {
  if (row.kind === 'weight') {
    return slot.weightKg === null ? '' : formatWeight(slot.weightKg);
  }
  return slot.values[row.key] ?? '';
}

/** Adds the `rowEdits` to `fields` that edit a row. To fill a row, or to correct it soon after, changes nothing. */
export function withRowEdit(slot, row, fields, now) {
  const before = rowText(slot, row);
  if (before === rowText({...slot, ...fields}, row)) {
    return fields;
  }
  const {filledAt = before ? slot.createdAt : now, was = ''} = slot.rowEdits?.[row.key] ?? {};
  const hasStood = now - filledAt >= TAKING_REPORT_MS;
  const edit = {filledAt, editedAt: now, was: was || (hasStood ? before : '')};
  return {...fields, rowEdits: {...slot.rowEdits, [row.key]: edit}};
}

function wordsAdded(was, text) {
  const rest = text.slice(was.length);
  return text.startsWith(was) && WORD_BREAK.test(rest) ? rest.replace(WORD_BREAK, '') : null;
}

/** Each row that no longer reads as it did: {row, at, was, text}, with the words `added` if that is all she did. */
export function rowChanges(slot) {
  return slot.rows.flatMap((row) => {
    const {was, editedAt} = slot.rowEdits?.[row.key] ?? {};
    const text = rowText(slot, row);
    return was && was !== text ? [{row, at: editedAt, was, text, added: wordsAdded(was, text)}] : [];
  });
}
