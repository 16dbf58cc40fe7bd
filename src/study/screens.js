export const studyScreens = [];
