export const toChartScreens = [];
