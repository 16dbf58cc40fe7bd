export const rhythmScreens = [];
