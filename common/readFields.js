/** Gathers a form's readings, each a {value} or an {error}, into its `values` or else its `errors`, by field. */
export function readFields(readings) {
  const fields = Object.entries(readings);
  const refused = fields.filter(([, reading]) => reading.error);
  return refused.length > 0
    ? {errors: Object.fromEntries(refused)}
    : {values: Object.fromEntries(fields.map(([name, {value}]) => [name, value]))};
}
