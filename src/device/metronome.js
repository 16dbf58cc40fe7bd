export function createMetronome() {
  return {};
}
