export function createTestMetronome() {
  return {};
}
