export const notesScreens = [];
