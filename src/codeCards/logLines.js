import dayjs from 'dayjs';
import {formatDate} from '../../common/time.js';
import {formatClock} from './clocks.js';

function nameEntries(log, t) {
  const counts = {};
  return log.map(({event, at}) => {
    counts[event] = (counts[event] ?? 0) + 1;
    const name = t(`codeCards.events.${event}`);
    return {at, text: counts[event] === 1 ? name : t('codeCards.log.repeat', {event: name, number: counts[event]})};
  });
}

/** The log from start to end, as {time, elapsed, text}. Repeats are numbered: "Shock #2". */
export function logLines({startedAt, endedAt, log}, t) {
  const started = {at: startedAt, text: t('codeCards.log.started')};
  const ended = endedAt === null ? [] : [{at: endedAt, text: t('codeCards.log.ended')}];
  return [started, ...nameEntries(log, t), ...ended].map(({at, text}) => ({
    time: dayjs(at).format('HH:mm:ss'),
    elapsed: formatClock(at - startedAt),
    text,
  }));
}

/** What she pastes into the chart. It doesn't say who the patient is. */
export function logText(code, t) {
  const lines = logLines(code, t).map(({time, elapsed, text}) => `${time} (${elapsed}) ${text}`);
  return [`${code.title}, ${formatDate(code.startedAt)}`, ...lines].join('\n');
}
