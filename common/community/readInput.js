const REFUSALS = {
  custom: ({params}) => params,
  invalid_value: () => ({error: 'community.input.choose'}),
  too_big: ({maximum}) => ({error: 'community.input.tooLong', most: maximum}),
  too_small: ({minimum}) => ({error: 'community.input.tooShort', least: minimum}),
};

/** What a form makes of one field, by the schema that the server checks it with: a {value} or an {error}. */
export function readInput(schema, input) {
  const {data, error} = schema.safeParse(input);
  return error ? REFUSALS[error.issues[0].code](error.issues[0]) : {value: data};
}
