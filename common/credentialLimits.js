export const LICENSE_TYPES = ['RN', 'LPN', 'APRN', 'other'];
export const CERTIFICATION_KINDS = ['BLS', 'ACLS', 'PALS', 'other'];

export const MOST_SUFFIX_LENGTH = 4;
export const MOST_NAME_LENGTH = 40;
export const MOST_TITLE_LENGTH = 200;
export const MOST_CYCLE_YEARS = 5;
export const MOST_CE_HOURS = 500;
export const MOST_PAST_CYCLES = 100;
