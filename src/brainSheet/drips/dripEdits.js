import {dripChanges} from '../../toChart/dripChanges.js';

// Each edit gives the fields to save over the slot. `stamp` is the {id, at} of the change that it records.

/** Replaces the drip that has this id, or else adds it at `position`. */
function withDrip(drips, drip, position = drips.length) {
  const index = drips.findIndex((other) => other.id === drip.id);
  return index === -1 ? drips.toSpliced(position, 0, drip) : drips.toSpliced(index, 1, drip);
}

function withoutDrip(drips, {id}) {
  return drips.filter((other) => other.id !== id);
}

function recorded(slot, stamp, change) {
  return [...dripChanges(slot), {...stamp, ...change, dripId: change.drip.id}];
}

// The ordered step means nothing in another unit.
function keepingStep(drip, {step, doseUnit}) {
  return step && doseUnit === drip.doseUnit ? {...drip, step} : drip;
}

export function runDrip(slot, drip, stamp) {
  const was = slot.drips.find(({id}) => id === drip.id);
  if (!was) {
    return {drips: withDrip(slot.drips, drip), dripChanges: recorded(slot, stamp, {kind: 'started', drip})};
  }
  const hasChanged = ['dose', 'doseUnit', 'rateMlHr'].some((field) => was[field] !== drip[field]);
  return {
    drips: withDrip(slot.drips, keepingStep(drip, was)),
    dripChanges: hasChanged ? recorded(slot, stamp, {kind: 'changed', drip, was}) : dripChanges(slot),
  };
}

/** Puts a drip back as it was before `change`, which leaves nothing of that change to chart or report. */
export function takeBackChange(slot, drip, change) {
  return {
    drips: withDrip(slot.drips, keepingStep(change.was, drip)),
    dripChanges: dripChanges(slot).filter(({id}) => id !== change.id),
  };
}

export function stopDrip(slot, drip, stamp) {
  return {drips: withoutDrip(slot.drips, drip), dripChanges: recorded(slot, stamp, {kind: 'stopped', drip})};
}

/** For a drip that was entered by mistake, so nothing of it is left to chart or report. */
export function eraseDrip(slot, drip) {
  return {
    drips: withoutDrip(slot.drips, drip),
    dripChanges: dripChanges(slot).filter(({dripId}) => dripId !== drip.id),
  };
}

export function setStep(slot, dripId, step) {
  return {drips: slot.drips.map((drip) => (drip.id === dripId ? {...drip, step} : drip))};
}

/** Puts one drip and its changes back as they were in the `earlier` slot, and leaves the other drips alone. */
export function restoreDrip(slot, drip, earlier) {
  const position = earlier.drips.findIndex(({id}) => id === drip.id);
  const changes = [
    ...dripChanges(slot).filter(({dripId}) => dripId !== drip.id),
    ...dripChanges(earlier).filter(({dripId}) => dripId === drip.id),
  ];
  return {
    drips: position === -1 ? withoutDrip(slot.drips, drip) : withDrip(slot.drips, earlier.drips[position], position),
    dripChanges: changes.sort((a, b) => a.at - b.at),
  };
}
