import {latestLabs} from '../../brainSheet/labs/labHistory.js';
import {isCritical} from '../../labs/flag.js';
import {doseState, openReassessments, soonestDueFirst} from '../../medTimer/doses.js';

// An item is {id, kind, slotId, at}, with the `dose` or the lab `line` that it is about.

const LINES_ON_HOME = 5;

/** Each lab whose latest result is critical, newest first. */
export function criticalItems(slots, analytes) {
  return slots
    .flatMap((slot) =>
      latestLabs(slot, analytes)
        .filter(({flag}) => isCritical(flag))
        .map((line) => ({
          id: `${slot.id}:${line.lab.id}`,
          kind: 'critical',
          slotId: slot.id,
          at: line.lab.takenAt,
          line,
        })),
    )
    .sort((a, b) => b.at - a.at);
}

function reassessItems(dose) {
  return openReassessments(dose).map(({givenAt, reassessAt}) => ({
    id: `${dose.id}:${givenAt}`,
    kind: 'reassess',
    slotId: dose.slotId,
    at: reassessAt,
    dose,
  }));
}

/** Every dose that is overdue or due, those of the next due time, and every open reassessment, soonest first. */
export function timedItems(doses, now) {
  const scheduled = soonestDueFirst(doses);
  const nextAt = scheduled.find(({dueAt}) => dueAt > now)?.dueAt ?? now;
  const doseItems = scheduled
    .filter(({dueAt}) => dueAt <= nextAt)
    .map((dose) => {
      const kind = doseState(dose, now) === 'overdue' ? 'overdue' : 'due';
      return {id: dose.id, kind, slotId: dose.slotId, at: dose.dueAt, dose};
    });
  return [...doseItems, ...doses.flatMap(reassessItems)]
    .map((item) => ({...item, isDue: item.at <= now}))
    .sort((a, b) => a.at - b.at);
}

/** The few items `shown` on Home, with the first of every kind among them, and how many of each kind are `left`. */
export function fitOnHome(items) {
  const kinds = [...new Set(items.map(({kind}) => kind))];
  const firsts = kinds.map((kind) => items.find((item) => item.kind === kind));
  // The count of what is left takes a line itself.
  const room = items.length > LINES_ON_HOME ? LINES_ON_HOME - 1 : LINES_ON_HOME;
  const chosen = [...new Set([...firsts, ...items])].slice(0, room);
  const rest = items.filter((item) => !chosen.includes(item));
  return {
    shown: items.filter((item) => chosen.includes(item)),
    left: kinds
      .map((kind) => ({kind, count: rest.filter((item) => item.kind === kind).length}))
      .filter(({count}) => count > 0),
  };
}
