export const carePlansScreens = [];
