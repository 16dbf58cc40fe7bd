import {z} from 'zod';
import {handleSchema, withoutAtSign} from '../../common/community/handle.js';
import {searchSchema} from '../../common/community/search.js';
import roles from '../../json/roles.json' with {type: 'json'};

export const personSchema = z.strictObject({userId: z.uuid().toLowerCase()});

export const peopleSearchSchema = z.strictObject({q: searchSchema.transform(withoutAtSign)});

// Only a subscriber's profile syncs, so the role comes with the handle.
export const handleChoiceSchema = z.strictObject({
  handle: handleSchema,
  role: z.enum(roles.map((role) => role.id)).optional(),
});
