import {SECOND_MS} from '../../common/time.js';
import {hasPulse} from './clocks.js';

const DOUBLE_TAP_MS = 3 * SECOND_MS;

/** One use of a card. Until it starts she is only reading, so it has no id and isn't stored. */
export function createCode({card, weight, slotId = null}) {
  return {
    cardId: card.id,
    // Home and the alarms need these two without loading the card.
    title: card.title,
    isArrest: card.isArrest,
    startedAt: null,
    endedAt: null,
    path: [card.steps[0].id],
    position: 0,
    timers: {},
    log: [],
    slotId,
    weight,
  };
}

export function hasStarted(code) {
  return code.startedAt !== null;
}

export function isRunning(code) {
  return hasStarted(code) && code.endedAt === null;
}

export function lastActiveAt(code) {
  return code.log.at(-1)?.at ?? code.startedAt;
}

export function startCode(code, now) {
  return {...code, startedAt: code.startedAt ?? now};
}

export function endCode(code, now) {
  return {...code, endedAt: now, timers: {}};
}

/** Logging starts the code too, so that she loses nothing by forgetting Start. */
export function logEvent(code, event, now) {
  const last = code.log.at(-1);
  const isDoubleTap = last?.event === event && Math.abs(now - last.at) < DOUBLE_TAP_MS;
  if (isDoubleTap || (event === 'rosc' && hasPulse(code))) {
    return code;
  }
  return {...startCode(code, now), log: [...code.log, {event, at: now}]};
}

export function undoLastEntry(code) {
  return {...code, log: code.log.slice(0, -1)};
}

export function currentStep(card, code) {
  // An update to the app can rename a step under a running code.
  return card.steps.find((step) => step.id === code.path[code.position]) ?? card.steps[0];
}

export function stepBack(code) {
  return {...code, position: Math.max(code.position - 1, 0)};
}

/** Follows Next or a choice. In a running code a choice logs what it found, unless she is only retracing her steps. */
export function stepForward(code, {next, logs}, now) {
  const position = code.position + 1;
  if (code.path[position] === next) {
    return {...code, position};
  }
  const moved = {...code, position, path: [...code.path.slice(0, position), next]};
  return logs && isRunning(code) ? logEvent(moved, logs, now) : moved;
}

/** `timers` holds the time that each step's timer is due. */
export function startTimer(code, step, now) {
  return {...startCode(code, now), timers: {...code.timers, [step.id]: now + step.timerSec * SECOND_MS}};
}

export function stopTimer(code, step) {
  const {[step.id]: stopped, ...timers} = code.timers;
  return {...code, timers};
}
