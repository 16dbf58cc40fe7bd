import {MOST_NAME_LENGTH, MOST_TITLE_LENGTH} from '../../common/credentialLimits.js';
import {readFields} from '../../common/readFields.js';
import {toFieldText} from '../../common/typedNumber.js';
import {renewLicense} from './ceHours.js';
import {readDate, readHours, readLine, readPastDate} from './entryFields.js';
import {addToDate, isLicense} from './expiry.js';

// An entry is what a form holds. Reading one returns the `record` to save, or `errors` by field.

export function certificationEntry({kind = 'BLS', name = '', expiresOn = null} = {}) {
  return {kind, name, expiresOn};
}

export function readCertification({kind, name, expiresOn}, id) {
  const {values, errors} = readFields({
    name: kind === 'other' ? readLine(name, MOST_NAME_LENGTH, {error: 'credentials.errors.name'}) : {value: ''},
    expiresOn: readDate(expiresOn),
  });
  return errors ? {errors} : {record: {id, kind, ...values}};
}

export function courseEntry(course, today) {
  const {title = '', provider = '', hours, date = today} = course ?? {};
  return {title, provider, hours: toFieldText(hours), date};
}

export function readCourse({title, provider, hours, date}, id, today) {
  const {values, errors} = readFields({
    title: readLine(title, MOST_TITLE_LENGTH, {error: 'credentials.errors.title'}),
    provider: readLine(provider, MOST_TITLE_LENGTH),
    hours: readHours(hours),
    date: readPastDate(date, today),
  });
  return errors ? {errors} : {record: {id, ...values}};
}

/** A certification's new expiry is on its new card, so it isn't guessed. */
export function renewalEntry(credential, today) {
  const expiresOn = isLicense(credential) ? addToDate(credential.expiresOn, credential.cycleYears, 'year') : null;
  return {renewedOn: today, expiresOn};
}

export function readRenewal({renewedOn, expiresOn}, credential, today) {
  const isInPastCycle = isLicense(credential) && renewedOn < credential.cycleStartsOn;
  const isNoLater = expiresOn !== null && (expiresOn <= credential.expiresOn || expiresOn <= renewedOn);
  const {values, errors} = readFields({
    renewedOn: isInPastCycle ? {error: 'credentials.errors.beforeLastRenewal'} : readPastDate(renewedOn, today),
    expiresOn: isNoLater ? {error: 'credentials.errors.notLater'} : readDate(expiresOn),
  });
  if (errors) {
    return {errors};
  }
  return {record: isLicense(credential) ? renewLicense(credential, values) : {...credential, expiresOn}};
}
