import {z} from 'zod';

const MOST_EMAIL_LENGTH = 254;
// A paste can bring invisible marks along with its spaces.
const SPACES = /[\s\p{Cf}]/gu;

function typedText(tidy) {
  return z.string().transform((text) => tidy(text.normalize('NFKC').replace(SPACES, '')));
}

export const emailSchema = typedText((text) => text.toLowerCase())
  .pipe(z.string().max(MOST_EMAIL_LENGTH, `An email address has at most ${MOST_EMAIL_LENGTH} characters.`))
  .pipe(z.email('Enter an email address like name@example.com.'));

export const codeSchema = typedText((text) => text.replace(/\p{Dash}/gu, '')).pipe(
  z.string().regex(/^\d{6}$/, 'Enter the 6 digits from the email.'),
);
