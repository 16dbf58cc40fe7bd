import Big from 'big.js';
import {MOST_PAST_CYCLES} from '../../common/credentialLimits.js';
import {addToDate} from './expiry.js';

export function totalHours(entries) {
  return entries.reduce((sum, {hours}) => sum.plus(hours), new Big(0)).toNumber();
}

export function oldestFirst(entries) {
  return [...entries].sort((a, b) => Date.parse(a.date) - Date.parse(b.date));
}

/** It has no end until she renews: a course taken after the expiry still counts toward that renewal. */
export function currentCycle({cycleStartsOn, ceRequiredHours}) {
  return {startsOn: cycleStartsOn, endsOn: null, ceRequiredHours};
}

/** The `entries` that fall in a cycle, their `hours`, and how many `hoursShort` of its requirement they are. */
export function cycleProgress({startsOn, endsOn, ceRequiredHours}, allEntries) {
  const entries = allEntries.filter(({date}) => date >= startsOn && (endsOn === null || date <= endsOn));
  const hours = totalHours(entries);
  return {entries, hours, hoursShort: Math.max(0, new Big(ceRequiredHours ?? 0).minus(hours).toNumber())};
}

// A course finished on the day that she renews was taken for that renewal, so a cycle starts the day after.
export function cycleStartAfter(renewedOn) {
  return addToDate(renewedOn, 1, 'day');
}

export function lastRenewedOn({cycleStartsOn}) {
  return addToDate(cycleStartsOn, -1, 'day');
}

export function renewLicense(license, {renewedOn, expiresOn}) {
  const pastCycles = [...license.pastCycles, {...currentCycle(license), endsOn: renewedOn}].slice(-MOST_PAST_CYCLES);
  return {...license, expiresOn, cycleStartsOn: cycleStartAfter(renewedOn), pastCycles};
}
