const PATIENT_DATA = {encrypted: true};
const HER_OWN = {encrypted: false};
const PER_ACCOUNT = {...HER_OWN, perAccount: true};
// Each of these also has its schema in common/sync/kinds.js.
const SYNCED = {...PER_ACCOUNT, synced: true};

/** Every kind of record on the phone. To change a released kind's shape, add to its `migrations`. */
export const STORED_KINDS = {
  slots: PATIENT_DATA,
  shift: PATIENT_DATA,
  doses: PATIENT_DATA,
  recentDoses: PATIENT_DATA,
  codes: PATIENT_DATA,
  carePlans: PATIENT_DATA,
  noteDrafts: PATIENT_DATA,

  thisPhone: HER_OWN,
  profile: SYNCED,
  entitlement: HER_OWN,
  tiles: SYNCED,
  templates: SYNCED,
  recents: HER_OWN,
  sync: PER_ACCOUNT,
  licenses: SYNCED,
  certifications: SYNCED,
  ceEntries: SYNCED,
  rhythmResults: SYNCED,
  unitNumbers: SYNCED,
  stars: HER_OWN,
  audits: HER_OWN,
  studyProgress: HER_OWN,
};

export const NEEDED_AT_LAUNCH = ['thisPhone', 'profile', 'entitlement', 'tiles'];
