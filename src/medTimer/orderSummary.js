import {formatDuration} from './duration.js';

/** 540 is "09:00". */
export function formatMinuteOfDay(minuteOfDay) {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

export function toMinuteOfDay({hour, minute}) {
  return hour * 60 + minute;
}

/** "PRN every 4 h", "Every 6 h", "Daily at 09:00, 21:00" or "Once". */
export function orderSummary({kind, prnIntervalMin, repeat}, t) {
  if (kind === 'prn') {
    return t('medTimer.order.prn', {interval: formatDuration(prnIntervalMin, t)});
  }
  if (!repeat) {
    return t('medTimer.order.once');
  }
  return repeat.everyMin
    ? t('medTimer.order.every', {interval: formatDuration(repeat.everyMin, t)})
    : t('medTimer.order.times', {times: repeat.times.map(formatMinuteOfDay).join(', ')});
}
