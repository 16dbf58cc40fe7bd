export const compatibilityScreens = [];
