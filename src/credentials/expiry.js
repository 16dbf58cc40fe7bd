import dayjs from 'dayjs';
import {calendarDaysBetween} from '../../common/time.js';

export const LAST_ALERT_DAYS = 7;
const ALERT_DAYS = [LAST_ALERT_DAYS, 30, 90];
const ALERT_HOUR = 9;

export function dateOf(time) {
  return dayjs(time).format('YYYY-MM-DD');
}

export function addToDate(date, amount, unit) {
  return dateOf(dayjs(date).add(amount, unit));
}

export function isLicense(credential) {
  return 'state' in credential;
}

export function soonestFirst(credentials) {
  return [...credentials].sort((a, b) => Date.parse(a.expiresOn) - Date.parse(b.expiresOn));
}

/** `alertDays` is the narrowest of the 90, 30 and 7 day windows that has begun, or null. It is good through day 0. */
export function expiryStatus({expiresOn}, today) {
  const daysLeft = calendarDaysBetween(today, expiresOn);
  return {daysLeft, alertDays: ALERT_DAYS.find((days) => daysLeft <= days) ?? null};
}

export function credentialAlarms(credentials) {
  return credentials.flatMap((credential) =>
    ALERT_DAYS.map((days) => ({
      key: credential.id,
      at: dayjs(credential.expiresOn).subtract(days, 'day').hour(ALERT_HOUR).valueOf(),
      wording: isLicense(credential) ? 'credentials.alarms.license' : 'credentials.alarms.certification',
      values: {days, label: credential.state ?? (credential.name || credential.kind)},
      opens: {screen: 'Credentials'},
    })),
  );
}
