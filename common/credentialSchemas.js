import {z} from 'zod';
import {
  CERTIFICATION_KINDS,
  LICENSE_TYPES,
  MOST_CE_HOURS,
  MOST_CYCLE_YEARS,
  MOST_NAME_LENGTH,
  MOST_PAST_CYCLES,
  MOST_SUFFIX_LENGTH,
  MOST_TITLE_LENGTH,
} from './credentialLimits.js';

const id = z.string().min(1).max(64);
const date = z.iso.date();
// Null until she enters it. Zero means that her board asks for none.
const ceRequiredHours = z.number().min(0).max(MOST_CE_HOURS).nullable();

export const licenseSchema = z.strictObject({
  id,
  state: z.string().regex(/^[A-Z]{2}$/),
  type: z.enum(LICENSE_TYPES),
  numberSuffix: z.string().max(MOST_SUFFIX_LENGTH),
  expiresOn: date,
  cycleYears: z.int().min(1).max(MOST_CYCLE_YEARS),
  cycleStartsOn: date,
  ceRequiredHours,
  pastCycles: z.array(z.strictObject({startsOn: date, endsOn: date, ceRequiredHours})).max(MOST_PAST_CYCLES),
});

export const certificationSchema = z.strictObject({
  id,
  kind: z.enum(CERTIFICATION_KINDS),
  name: z.string().max(MOST_NAME_LENGTH),
  expiresOn: date,
});

export const ceEntrySchema = z.strictObject({
  id,
  title: z.string().min(1).max(MOST_TITLE_LENGTH),
  provider: z.string().max(MOST_TITLE_LENGTH),
  hours: z.number().positive().max(MOST_CE_HOURS),
  date,
});
