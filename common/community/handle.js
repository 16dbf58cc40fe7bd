import {z} from 'zod';
import {withoutWords} from './barred.js';

export const HANDLE_LENGTH = {least: 3, most: 20};

export function withoutAtSign(text) {
  return text.replace(/^@/, '');
}

export const handleSchema = z
  .string()
  .trim()
  .overwrite(withoutAtSign)
  .min(HANDLE_LENGTH.least)
  .max(HANDLE_LENGTH.most)
  // No other alphabets, whose look-alike letters would let one nurse pass for another.
  .refine((handle) => /^[\w.]*$/.test(handle), {
    error: 'Use only the letters a to z, digits, _ and .',
    params: {error: 'community.handle.characters'},
  })
  .superRefine(withoutWords('offensive'))
  .superRefine(withoutWords('official'));
