/** Keeps listening, because Ctrl-C under npm arrives twice, and the second must not cut the shutdown short. */
export function toldToStop() {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}
