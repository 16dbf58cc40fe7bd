export const libraryScreens = [];
