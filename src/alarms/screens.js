export const alarmsScreens = [];
