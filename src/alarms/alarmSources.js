import {currentDoses} from '../medTimer/doses.js';

const STORED_KINDS_BEHIND = {code: ['codes'], dose: ['doses', 'slots'], credential: ['licenses', 'certifications']};

export function storesBehindAlarms(stores) {
  return Object.values(STORED_KINDS_BEHIND).flatMap((kinds) => kinds.map((kind) => stores[kind]));
}

/** What `planAlarms` takes, and the `knownKinds` of alarm whose records could be read. */
export function alarmSources(stores) {
  const slotIds = stores.slots.all().map(({id}) => id);
  return {
    codes: stores.codes.all(),
    doses: currentDoses(stores.doses.all(), slotIds),
    credentials: [...stores.licenses.all(), ...stores.certifications.all()],
    knownKinds: Object.keys(STORED_KINDS_BEHIND).filter((alarmKind) =>
      STORED_KINDS_BEHIND[alarmKind].every((kind) => stores[kind].isReady()),
    ),
  };
}
