import {z} from 'zod';
import {readFields} from '../readFields.js';
import {withoutRecordNumbers, withoutWords} from './barred.js';
import {priceCentsSchema, readPrice} from './price.js';
import {readInput} from './readInput.js';

export const CATEGORIES = ['scrubs', 'shoes', 'gear', 'books', 'other'];

const oneLine = z.string().overwrite((text) => text.replace(/\s+/g, ' ').trim());

function fitToShow(schema) {
  return schema
    .superRefine(withoutWords('drugs'))
    .superRefine(withoutWords('offensive'))
    .superRefine(withoutRecordNumbers);
}

export const listingSchema = z.strictObject({
  title: fitToShow(oneLine.min(3).max(80)),
  priceCents: priceCentsSchema,
  category: z.enum(CATEGORIES),
  description: fitToShow(z.string().trim().max(1000)).default(''),
  contact: fitToShow(oneLine.min(3).max(120)),
});

/** The form's `values`, ready to send, or else its `errors` by field. */
export function readListing(entry) {
  const read = (field) => readInput(listingSchema.shape[field], entry[field]);
  return readFields({
    title: read('title'),
    priceCents: readPrice(entry.price),
    category: read('category'),
    description: read('description'),
    contact: read('contact'),
  });
}
