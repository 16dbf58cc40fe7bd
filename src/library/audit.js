import {formatDate, formatTime} from '../../common/time.js';

/** Each tick is a record of its own, so two quick taps can't overwrite each other. */
export function tickId(audit, item) {
  return `${audit.id}.${item.id}`;
}

export function isTicked(audit, item, ticks) {
  return ticks.some(({id}) => id === tickId(audit, item));
}

/** When the round began. Ticks stay until she clears them, so old ones must never pass for today's. */
export function startedAt(ticks) {
  return Math.min(...ticks.map(({tickedAt}) => tickedAt));
}

export function auditText(audit, ticks, t) {
  const start = startedAt(ticks);
  return [
    t('library.audit.heading', {name: audit.key}),
    ...(ticks.length > 0 ? [t('library.audit.started', {time: `${formatDate(start)} ${formatTime(start)}`})] : []),
    t('library.audit.progress', {ticked: ticks.length, total: audit.items.length}),
    ...audit.items.map((item) => `${isTicked(audit, item, ticks) ? '[x]' : '[ ]'} ${item.text}`),
  ].join('\n');
}
