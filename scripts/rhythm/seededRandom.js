const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** A repeatable `random(low = 0, high = 1)`: Park and Miller's generator. */
export function seededRandom(seed) {
  let state = (seed % (MODULUS - 1)) + 1;
  function random(low = 0, high = 1) {
    state = (state * MULTIPLIER) % MODULUS;
    return low + ((high - low) * state) / MODULUS;
  }
  // The first draws of nearby seeds are alike.
  random();
  random();
  return random;
}
