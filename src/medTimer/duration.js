import {parseNumber, toFieldText} from '../../common/typedNumber.js';

const MINUTES_IN = {min: 1, h: 60};
const MOST_HOURS = 72;

export const DURATION_UNITS = Object.keys(MINUTES_IN);

/** "2 h 50 min", "2 h" or "50 min". */
export function formatDuration(totalMinutes, t) {
  const hours = Math.floor(totalMinutes / MINUTES_IN.h);
  const minutes = totalMinutes % MINUTES_IN.h;
  const parts = [
    hours > 0 && t('medTimer.hours', {hours}),
    (minutes > 0 || hours === 0) && t('medTimer.minutes', {minutes}),
  ];
  return parts.filter(Boolean).join(' ');
}

/** What a duration field holds. An empty one starts in `emptyUnit`. */
export function durationEntry(minutes, emptyUnit) {
  if (minutes === null) {
    return {text: '', unit: emptyUnit};
  }
  const unit = minutes % MINUTES_IN.h === 0 ? 'h' : 'min';
  return {text: toFieldText(minutes / MINUTES_IN[unit]), unit};
}

export function readDuration({text, unit}) {
  const typed = parseNumber(text);
  if (typed.error) {
    return typed;
  }
  const minutes = Math.round(typed.value * MINUTES_IN[unit]);
  const isInRange = minutes >= 1 && minutes <= MOST_HOURS * MINUTES_IN.h;
  return isInRange ? {value: minutes} : {error: 'medTimer.errors.duration', most: MOST_HOURS};
}
