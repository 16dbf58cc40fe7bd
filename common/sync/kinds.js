import {ceEntrySchema, certificationSchema, licenseSchema} from '../credentialSchemas.js';
import {profileSchema, rhythmResultSchema, templateSchema, tilesSchema} from './schemas.js';
import {unitNumbersSchema} from './unitNumbersSchema.js';

/** All that sync may send or store: each kind's strict schema, and the `most` records of it that an account holds. */
export const SYNCED_KINDS = {
  profile: {schema: profileSchema, most: 1},
  tiles: {schema: tilesSchema, most: 1},
  templates: {schema: templateSchema, most: 200},
  licenses: {schema: licenseSchema, most: 200},
  certifications: {schema: certificationSchema, most: 200},
  ceEntries: {schema: ceEntrySchema, most: 10_000},
  rhythmResults: {schema: rhythmResultSchema, most: 10_000},
  unitNumbers: {schema: unitNumbersSchema, most: 500},
};

/** Null, which stands for a deleted record, fits every kind. */
export function fitsKind(kind, record) {
  return Object.hasOwn(SYNCED_KINDS, kind) && (record === null || SYNCED_KINDS[kind].schema.safeParse(record).success);
}
