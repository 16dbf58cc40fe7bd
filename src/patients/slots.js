const SHIFT_ID = 'current';
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** A, B, … Z, AA, AB, … for 0, 1, 2, … */
export function slotLetter(index) {
  const lead = index < ALPHABET.length ? '' : slotLetter(Math.floor(index / ALPHABET.length) - 1);
  return lead + ALPHABET[index % ALPHABET.length];
}

/** A slot has its own copy of the template's rows, so that changing or deleting the template leaves it whole. */
export function createSlot({id, letter, template, createdAt, ...details}) {
  return {
    id,
    letter,
    shiftType: template.shiftType,
    templateId: template.id,
    rows: template.rows,
    room: '',
    name: '',
    age: null,
    sex: null,
    weightKg: null,
    createdAt,
    values: {},
    labs: [],
    drips: [],
    ...details,
  };
}

/** Saves a new slot under the shift's next letter. Resolves to whether it was saved. */
export async function addSlot({shift, slots}, fields) {
  if (slots.get(fields.id)) {
    return true;
  }
  const lettersUsed = shift.get(SHIFT_ID)?.lettersUsed ?? 0;
  // The count is saved first. If the app dies in between, a letter is skipped and never shared.
  return (
    (await shift.merge(SHIFT_ID, {lettersUsed: lettersUsed + 1})) &&
    slots.put(createSlot({...fields, letter: slotLetter(lettersUsed)}))
  );
}
