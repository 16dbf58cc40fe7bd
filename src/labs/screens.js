export const labsScreens = [
  {name: 'Labs', title: 'labs.title', load: () => require('./LabsScreen.js').LabsScreen, paid: true},
  {name: 'LabPanel', title: 'labs.title', load: () => require('./PanelScreen.js').PanelScreen, paid: true},
  {name: 'LabAnalyte', title: 'labs.title', load: () => require('./AnalyteScreen.js').AnalyteScreen, paid: true},
];
