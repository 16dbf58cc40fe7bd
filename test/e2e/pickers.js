import {tap, type} from './phone.js';

async function pick(page, label, format, text) {
  await tap(page, new RegExp(`^${label}: `));
  await type(page, format, text);
  await tap(page, 'Set');
}

export function pickTime(page, label, timeOfDay) {
  return pick(page, label, 'HH:mm', timeOfDay);
}

export function pickDate(page, label, date) {
  return pick(page, label, 'YYYY-MM-DD', date);
}
