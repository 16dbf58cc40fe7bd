export const codeCardsScreens = [];
