export function AlarmKeeper() {
  return null;
}
