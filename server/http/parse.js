import {Refusal} from './Refusal.js';

const MOST_DEPTH = 20;
const MOST_MESSAGE_LENGTH = 300;

/** PostgreSQL can store neither a NUL nor half of a surrogate pair. */
function findUnstorable(value, path) {
  if (typeof value === 'string') {
    if (value.includes('\0')) {
      return {path, message: 'Text holds a NUL character'};
    }
    return value.isWellFormed() ? null : {path, message: 'Text is not valid Unicode'};
  }
  if (path.length > MOST_DEPTH) {
    return {path, message: `Nested more than ${MOST_DEPTH} deep`};
  }
  for (const [key, child] of Object.entries(value ?? {})) {
    const issue = findUnstorable(key, path) ?? findUnstorable(child, [...path, key]);
    if (issue) {
      return issue;
    }
  }
  return null;
}

/** What a zod schema makes of a body, query or params. Anything else is a 400 that names the field and the cause. */
export function parse(schema, input) {
  const {data, error} = schema.safeParse(input);
  const issue = error ? error.issues[0] : findUnstorable(data, []);
  if (issue) {
    const cause = issue.path.length > 0 ? `${issue.path.join('.')}: ${issue.message}` : issue.message;
    throw new Refusal(400, 'badRequest', cause.slice(0, MOST_MESSAGE_LENGTH));
  }
  return data;
}
