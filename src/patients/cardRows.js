/** The list card shows these two under their own names, so they can't be renamed or removed. */
export const CARD_ROWS = ['codeStatus', 'allergies'];

// Any other answer in these rows changes how she enters the room.
const ROUTINE_ANSWERS = {codeStatus: 'Full code', allergies: 'NKDA', isolation: 'None'};

export function valueTone(rowKey, value) {
  if (!value) {
    return 'muted';
  }
  return rowKey in ROUTINE_ANSWERS && value !== ROUTINE_ANSWERS[rowKey] ? 'caution' : 'plain';
}
