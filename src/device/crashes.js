export function createCrashes() {
  const {ErrorUtils} = global;
  return {
    /** React Native ends the app on an uncaught error, so it waits here for the listener's promise. Returns a stop. */
    onUncaught(listener) {
      const crash = ErrorUtils.getGlobalHandler();
      ErrorUtils.setGlobalHandler((error, isFatal) => listener(error).finally(() => crash(error, isFatal)));
      return () => ErrorUtils.setGlobalHandler(crash);
    },
  };
}
