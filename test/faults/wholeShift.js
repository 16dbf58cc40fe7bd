/** Typed into every field that can hold patient data. */
export const MARKER = 'Zqmarker';
export const PATIENT = new RegExp(`^${MARKER} 4`);

const SHEET = ['Brain Sheets', PATIENT];

/**
 * One shift's edits. Each one's `steps` start at Home: a name is a tap, and a [label, text] pair is typing.
 * Once the screen `shows` that text she takes the edit as saved, and the stored `kind` then `holds` the other.
 */
export const WHOLE_SHIFT = [
  {
    steps: [
      'Brain Sheets',
      'New',
      'ICU',
      ['Room', `${MARKER} 4`],
      ['Name', `${MARKER} Patient`],
      ['Age', '64'],
      'Female',
      'Add patient',
    ],
    shows: PATIENT,
    kind: 'slots',
    holds: `${MARKER} Patient`,
  },
  {steps: [...SHEET, 'Weight', ['Weight', '80'], 'Save'], shows: '80 kg', kind: 'slots', holds: '"weightKg":80'},
  {
    steps: [...SHEET, 'Allergies', 'Other…', ['Allergies: other', `${MARKER} tape`], 'Done'],
    shows: `${MARKER} tape`,
    kind: 'slots',
    holds: `${MARKER} tape`,
  },
  {
    steps: [...SHEET, 'Diagnosis', ['Diagnosis', `${MARKER} sepsis`], 'Done'],
    shows: `${MARKER} sepsis`,
    kind: 'slots',
    holds: `${MARKER} sepsis`,
  },
  {
    steps: [...SHEET, 'Save as template', ['Template name', 'Nights'], 'Save'],
    shows: /^Template saved/,
    kind: 'templates',
    holds: 'Nights',
  },
  {
    steps: [
      ...SHEET,
      'Add a row',
      ['Row name', `${MARKER} visits`],
      'Tapping a choice',
      ['Choices', `${MARKER} son, None`],
      'Situation',
      'Save',
    ],
    shows: `${MARKER} visits`,
    kind: 'slots',
    holds: `${MARKER} son`,
  },
  {
    steps: [...SHEET, 'Add lab', 'Potassium', ['Result', '6.8'], 'Save', 'Done', 'To chart'],
    shows: /^K 6\.8.*\(Critical high\)/,
    kind: 'slots',
    holds: '"value":6.8',
  },
  {
    steps: [...SHEET, 'Add drip', 'Propofol', /1,000 mg in 100 mL/, ['Dose', '20'], 'Save'],
    shows: /^Running · /,
    kind: 'slots',
    holds: '"drugId":"propofol"',
  },
  {
    steps: [...SHEET, 'Step Propofol up', 'Confirm Propofol'],
    shows: '12 mL/h',
    kind: 'slots',
    holds: '"dose":25',
  },
  {
    steps: [...SHEET, 'Quick note', ['What happened', `${MARKER} fell`], 'Done', 'To chart'],
    shows: `${MARKER} fell`,
    kind: 'slots',
    holds: `${MARKER} fell`,
  },
  {
    steps: [...SHEET, 'Add dose', ['Drug', `${MARKER} pill`], 'PRN', '4 h', '30 min', 'Save'],
    shows: 'PRN · Available now',
    kind: 'doses',
    holds: `${MARKER} pill`,
  },
  {steps: ['Med Timer', `Mark given: ${MARKER} pill`], shows: 'Cooldown', kind: 'doses', holds: '"givenAt"'},
  {
    steps: [
      'Med Timer',
      'Add dose',
      ['Drug', 'cefepime'],
      'New patient…',
      ['Room', `${MARKER} 5`],
      'PRN',
      '6 h',
      'Save',
    ],
    shows: 'Saved cefepime',
    kind: 'doses',
    holds: 'cefepime',
  },
  {
    steps: ['Code Cards', 'Adult cardiac arrest', 'Start code', 'Log Shock', 'Log EPINEPHrine', 'End code', 'End code'],
    shows: 'Code log',
    kind: 'codes',
    holds: /"endedAt":\d.*"shock".*"epinephrine"/,
  },
  {
    steps: ['Library', 'Note Writer', 'New note', 'SBAR', ['The concern', `${MARKER} is confused`], 'Go back'],
    shows: 'New note',
    kind: 'noteDrafts',
    holds: `${MARKER} is confused`,
  },
  {
    steps: [
      'Library',
      'Care Plan Builder',
      'New plan',
      'Start a blank plan',
      ['Nursing diagnosis', `${MARKER} may fall`],
      'Write a goal',
      ['Goal 1', `${MARKER} calls first`],
      'Write an intervention',
      ['Intervention 1', `Round on ${MARKER}`],
      'Save',
    ],
    shows: '1 goal · 1 intervention',
    kind: 'carePlans',
    holds: `Round on ${MARKER}`,
  },
  {
    steps: ['Credentials', 'Add license', 'Texas', /^Expires: /, ['YYYY-MM-DD', '2028-03-31'], 'Set', 'Save'],
    shows: 'TX RN license',
    kind: 'licenses',
    holds: '2028-03-31',
  },
  {
    steps: ['Credentials', 'Add certification', 'ACLS', /^Expires: /, ['YYYY-MM-DD', '2028-06-30'], 'Set', 'Save'],
    shows: 'Expiry: Jun 30, 2028',
    kind: 'certifications',
    holds: '2028-06-30',
  },
  {
    steps: ['Credentials', 'CE log', 'Add course', ['Course', 'Wound care'], ['Contact hours', '7.5'], 'Save'],
    shows: 'Wound care',
    kind: 'ceEntries',
    holds: 'Wound care',
  },
];

export const END_SHIFT = ['Brain Sheets', 'End shift', 'End shift'];

/** Follows `steps` with Jest's `tap` and `type`, or with a browser's. */
export async function follow(steps, {tap, type}) {
  for (const step of steps) {
    await (Array.isArray(step) ? type(...step) : tap(step));
  }
}
