import {formatDate} from '../../common/time.js';
import {isLicense} from './expiry.js';

/** "TX RN license", "BLS", or the name that she gave. */
export function credentialName(credential, t) {
  if (isLicense(credential)) {
    const {state, type} = credential;
    return type === 'other' ? t('credentials.otherLicenseName', {state}) : t('credentials.licenseName', {state, type});
  }
  return credential.name || credential.kind;
}

export function daysLeftText(daysLeft, t) {
  return daysLeft < 0 ? t('credentials.expired', {count: -daysLeft}) : t('credentials.expiresIn', {count: daysLeft});
}

export function cycleDates({startsOn, endsOn}, t) {
  const from = formatDate(startsOn);
  return endsOn === null
    ? t('credentials.ce.since', {from})
    : t('credentials.ce.between', {from, to: formatDate(endsOn)});
}

/** "12.5 of 20 CE hours", or just the hours where there is no requirement. */
export function hoursText(hours, {ceRequiredHours: required}, t) {
  return required ? t('credentials.ce.hoursOf', {hours, required}) : t('credentials.ce.hours', {count: hours});
}
