const PATIENT_DATA = {encrypted: true};
const HER_OWN = {encrypted: false};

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
  profile: HER_OWN,
  entitlement: HER_OWN,
  tiles: HER_OWN,
  templates: HER_OWN,
  recents: HER_OWN,
  sync: HER_OWN,
  licenses: HER_OWN,
  certifications: HER_OWN,
  ceEntries: HER_OWN,
  rhythmResults: HER_OWN,
  stars: HER_OWN,
  audits: HER_OWN,
  studyProgress: HER_OWN,
};

export const NEEDED_AT_LAUNCH = ['thisPhone', 'profile', 'entitlement', 'tiles', 'recents'];
