import {z} from 'zod';
import {SYNCED_KINDS} from './kinds.js';
import {MOST_CHANGES_PER_CALL} from './limits.js';
import {idSchema} from './schemas.js';

const editNumber = z.int32().min(1);

function changeSchemaFor([kind, {schema}]) {
  return z.strictObject({
    kind: z.literal(kind),
    id: idSchema,
    record: schema.nullable(),
    revision: z.int().min(0),
    writerId: z.uuid(),
    editCount: editNumber,
    changedFields: z.partialRecord(schema.keyof(), editNumber),
  });
}

const changeSchema = z
  .discriminatedUnion('kind', Object.entries(SYNCED_KINDS).map(changeSchemaFor))
  .refine(({id, record}) => !record || record.id === id, {path: ['record', 'id'], error: "Must be the change's id"});

export function recordKey({kind, id}) {
  return `${kind}/${id}`;
}

/** The body of PUT /sync. */
export const changesSchema = z.strictObject({
  changes: z
    .array(changeSchema)
    .min(1)
    .max(MOST_CHANGES_PER_CALL)
    .refine((changes) => new Set(changes.map(recordKey)).size === changes.length, 'A record is listed twice'),
});
