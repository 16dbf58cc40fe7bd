import {doseState, lastGivenAt} from './doses.js';
import {isSameDrug} from './drugName.js';

/** This patient's other cards for the same PRN, deleted ones too. */
export function samePrnAs({id, slotId, drugName}, allDoses) {
  const hers = slotId === null ? [] : allDoses.filter((other) => other.slotId === slotId && other.id !== id);
  return hers.filter((other) => other.kind === 'prn' && isSameDrug(other.drugName, drugName));
}

/** Deleting a PRN and adding it again must not end its cooldown. The deleted card is the one that she charts from. */
export function withRunningCooldown(prn, allDoses, now) {
  const givenAt = lastGivenAt({administrations: samePrnAs(prn, allDoses).flatMap((other) => other.administrations)});
  if (givenAt === null) {
    return prn;
  }
  const given = {givenAt, dueAt: null, reassessAt: null, reassessedAt: null, isFromReport: true};
  const carried = {...prn, administrations: [given]};
  return doseState(carried, now) === 'cooldown' ? carried : prn;
}
