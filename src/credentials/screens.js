export const credentialsScreens = [];
