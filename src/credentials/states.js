import renewalRules from '../../json/renewalRules.json' with {type: 'json'};

export const STATES = [...renewalRules.states].sort((a, b) => a.code.localeCompare(b.code));

export function findState(code) {
  return STATES.find((state) => state.code === code);
}

/** By code or by name, with an exact code first: "al" is Alabama before Alaska. */
export function searchStates(text) {
  const typed = text.trim().toLowerCase().replaceAll('.', '');
  const byCode = STATES.filter(({code}) => code.toLowerCase() === typed);
  const byName = STATES.filter(({name}) => ` ${name.toLowerCase()}`.includes(` ${typed}`));
  return [...new Set([...byCode, ...byName])];
}

/** The suggested {cycleYears, ceHours}, each null where we have no figure to trust. We have them for RNs and LPNs only. */
export function suggestionFor(code, type) {
  const state = findState(code);
  const isCovered = state !== undefined && type in state.ceHours;
  return isCovered ? {cycleYears: state.cycleYears, ceHours: state.ceHours[type]} : {cycleYears: null, ceHours: null};
}
