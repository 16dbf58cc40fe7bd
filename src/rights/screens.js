export const rightsScreens = [];
