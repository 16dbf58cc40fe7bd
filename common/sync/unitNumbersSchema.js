import {z} from 'zod';
import {MOST_BAGS} from '../unitNumbers.js';
import {AMOUNT_UNITS, splitDoseUnit} from '../units.js';
import {idSchema} from './schemas.js';

const MOST_UNIT_LENGTH = 24;

const amount = z.number().positive();
const rateUnit = z.string().refine((unit) => Boolean(splitDoseUnit(unit)?.time));
const bag = z.strictObject({amount, amountUnit: z.enum(AMOUNT_UNITS), volumeMl: amount});
const criticalLimits = z.strictObject({
  low: z.number().nullable(),
  high: z.number().nullable(),
  unit: z.string().max(MOST_UNIT_LENGTH),
});

export const unitNumbersSchema = z.strictObject({
  id: idSchema,
  critical: criticalLimits.nullish(),
  laborCritical: criticalLimits.nullish(),
  bags: z.array(bag).max(MOST_BAGS).optional(),
  limit: z.strictObject({dose: amount, doseUnit: rateUnit}).nullish(),
});
