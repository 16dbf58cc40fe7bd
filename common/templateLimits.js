export const SHIFT_TYPES = ['medsurg', 'tele', 'icu', 'er', 'ld'];
export const SECTIONS = ['situation', 'background', 'assessment', 'recommendation'];

export const MOST_ROWS = 80;
export const MOST_OPTIONS = 20;
export const MOST_LABEL_LENGTH = 40;
