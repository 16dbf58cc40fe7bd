export const unitNumbersScreens = [];
