export const medTimerScreens = [];
