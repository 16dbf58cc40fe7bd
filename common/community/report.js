import {z} from 'zod';
import {readFields} from '../readFields.js';
import {withoutRecordNumbers} from './barred.js';
import {readInput} from './readInput.js';

export const REASONS = {
  listing: ['drugs', 'patient', 'scam', 'offensive', 'other'],
  handle: ['offensive', 'impersonation', 'harassment', 'scam', 'other'],
};

export const reportSchema = z.strictObject({
  kind: z.enum(Object.keys(REASONS)),
  subjectId: z.uuid(),
  reason: z.enum(Object.values(REASONS).flat()),
  note: z.string().trim().max(500).superRefine(withoutRecordNumbers).default(''),
});

export function readReport({reason, note}) {
  return readFields({
    reason: readInput(reportSchema.shape.reason, reason),
    note: readInput(reportSchema.shape.note, note),
  });
}
