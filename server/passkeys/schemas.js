import {z} from 'zod';

// WebAuthn allows an id of 1023 bytes.
const MOST_ID_LENGTH = 1364;
const MOST_NAME_LENGTH = 60;

/** Not strict: each platform adds fields of its own. react-native-passkey may leave out `rawId` and `type`. */
function credentialSchema(responseShape) {
  return z
    .object({id: z.base64url().min(1).max(MOST_ID_LENGTH), response: z.object(responseShape)})
    .transform(({id, response}) => ({id, rawId: id, type: 'public-key', response}));
}

export const registerSchema = z.strictObject({
  credential: credentialSchema({clientDataJSON: z.string(), attestationObject: z.string()}),
  name: z.string().trim().min(1).max(MOST_NAME_LENGTH).default('Passkey'),
});

export const signInSchema = z.strictObject({
  credential: credentialSchema({clientDataJSON: z.string(), authenticatorData: z.string(), signature: z.string()}),
});

export const passkeyIdSchema = z.strictObject({id: z.uuid()});
