/** Goes in whatever only the caller may see. Study's filter keeps it. */
export const PRIVATE_TEXT = 'pancreatitis';

export async function repeat(count, work) {
  const results = [];
  for (let index = 0; index < count; index++) {
    results.push(await work(index));
  }
  return results;
}
