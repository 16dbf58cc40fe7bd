import {tap, type} from './app.js';

async function pick(label, format, text) {
  await tap(new RegExp(`^${label}: `));
  await type(format, text);
  await tap('Set');
}

export function pickTime(label, timeOfDay) {
  return pick(label, 'HH:mm', timeOfDay);
}

export function pickDate(label, date) {
  return pick(label, 'YYYY-MM-DD', date);
}
