import {z} from 'zod';

export const MOST_SEARCH_LENGTH = 80;

/** Text without its case, accents, or the curly quotes that an iPhone types. */
export function searchable(text) {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').replace(/[‘’]/g, "'").replace(/[“”]/g, '"').toLowerCase();
}

export const searchSchema = z.string().trim().max(MOST_SEARCH_LENGTH).transform(searchable);
