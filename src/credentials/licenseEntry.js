import {MOST_SUFFIX_LENGTH} from '../../common/credentialLimits.js';
import {readFields} from '../../common/readFields.js';
import {toFieldText} from '../../common/typedNumber.js';
import {cycleStartAfter, lastRenewedOn} from './ceHours.js';
import {readDate, readHours, readLine, readPastDate} from './entryFields.js';
import {addToDate} from './expiry.js';
import {suggestionFor} from './states.js';

// Starting an aide on RN would suggest a nurse's CE hours to her.
const TYPE_BY_ROLE = {
  lpn: 'LPN',
  studentLpn: 'LPN',
  cna: 'other',
  studentCna: 'other',
  homeHealthAide: 'other',
  dialysisTech: 'other',
};

const NEW_ENTRY = {
  state: null,
  numberSuffix: '',
  expiresOn: null,
  cycleYears: null,
  hours: '',
  renewedOn: null,
};

/** What the license form holds. */
export function licenseEntry(license, role) {
  if (!license) {
    return {...NEW_ENTRY, type: TYPE_BY_ROLE[role] ?? 'RN'};
  }
  const {state, type, numberSuffix, expiresOn, cycleYears, ceRequiredHours} = license;
  return {
    state,
    type,
    numberSuffix,
    expiresOn,
    cycleYears,
    hours: toFieldText(ceRequiredHours),
    renewedOn: lastRenewedOn(license),
  };
}

/** Blanks are filled in too, so that one state's figures never stay on under another's name. */
export function withSuggestion({state, type}) {
  const {cycleYears, ceHours} = suggestionFor(state, type);
  return {state, type, cycleYears, hours: toFieldText(ceHours)};
}

/** The day that she gave, or else one cycle before the expiry. */
export function renewedOnOf({renewedOn, expiresOn, cycleYears}, today) {
  if (renewedOn !== null || expiresOn === null || cycleYears === null) {
    return renewedOn;
  }
  const cycleBefore = addToDate(expiresOn, -cycleYears, 'year');
  return cycleBefore < today ? cycleBefore : today;
}

function readRenewedOn(entry, pastCycles, today) {
  const renewedOn = renewedOnOf(entry, today);
  if (renewedOn !== null && entry.expiresOn !== null && renewedOn >= entry.expiresOn) {
    return {error: 'credentials.errors.afterExpiry'};
  }
  if (pastCycles.some(({startsOn}) => renewedOn < startsOn)) {
    return {error: 'credentials.errors.beforeLastRenewal'};
  }
  return readPastDate(renewedOn, today);
}

/** Returns the `record`, or `errors` by field. */
export function readLicense(entry, {id, pastCycles = []}, today) {
  const {values, errors} = readFields({
    state: entry.state === null ? {error: 'credentials.errors.state'} : {value: entry.state},
    numberSuffix: readLine(entry.numberSuffix, MOST_SUFFIX_LENGTH),
    expiresOn: readDate(entry.expiresOn),
    cycleYears: entry.cycleYears === null ? {error: 'credentials.errors.cycle'} : {value: entry.cycleYears},
    ceRequiredHours: entry.hours.trim() === '' ? {value: null} : readHours(entry.hours, {allowZero: true}),
    renewedOn: readRenewedOn(entry, pastCycles, today),
  });
  if (errors) {
    return {errors};
  }
  const {renewedOn, ...fields} = values;
  // The cycle before ends where this one starts, so that no course counts twice.
  const joined = pastCycles.map((cycle) => (cycle === pastCycles.at(-1) ? {...cycle, endsOn: renewedOn} : cycle));
  return {record: {id, type: entry.type, ...fields, cycleStartsOn: cycleStartAfter(renewedOn), pastCycles: joined}};
}
