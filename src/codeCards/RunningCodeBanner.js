export function RunningCodeBanner() {
  return null;
}
