import {wasTakingReport} from '../patients/takingReport.js';
import {dripChanges} from './dripChanges.js';

// An event is {id, at, kind, …}. Each is read off the record that it is about, so an Undo there takes it back here.

function eventsOfDose(dose) {
  const event = (kind, at, key = at) => ({id: `${kind}:${dose.id}:${key}`, at, kind, dose});
  return [
    ...dose.administrations.filter(({isFromReport}) => !isFromReport).map(({givenAt}) => event('given', givenAt)),
    ...dose.administrations
      .filter(({reassessedAt}) => reassessedAt !== null)
      .map(({givenAt, reassessedAt}) => event('reassessed', reassessedAt, givenAt)),
    ...dose.notGiven.map(({dueAt}) => event('notGiven', dueAt)),
  ];
}

/** What she gave, reassessed and passed over, of those `doses` that are this patient's. */
export function doseEvents(slot, doses) {
  return doses.filter(({slotId}) => slotId === slot.id).flatMap(eventsOfDose);
}

/** A drip that she wrote down while taking report was already running. */
export function dripEvents(slot) {
  return dripChanges(slot)
    .filter(({kind, at}) => kind !== 'started' || !wasTakingReport(slot, at))
    .map((change) => ({id: `drip:${change.id}`, at: change.at, kind: 'drip', change}));
}

export function noteEvents({quickNotes = []}) {
  return quickNotes.map((note) => ({id: note.id, at: note.at, kind: 'note', note}));
}

export function labEvent({analyte, lab, flag, isByUnitsLimit}) {
  return {id: `lab:${lab.id}`, at: lab.takenAt, kind: 'lab', analyte, lab, flag, isByUnitsLimit};
}

export function isLabFromReport(slot, lab) {
  return wasTakingReport(slot, lab.enteredAt ?? lab.takenAt);
}

export function oldestFirst(events) {
  return [...events].sort((a, b) => a.at - b.at);
}
