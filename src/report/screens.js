export const reportScreens = [
  {
    name: 'Report',
    title: 'report.title',
    load: () => require('./ReportScreen.js').ReportScreen,
    needs: ['slots', 'doses'],
  },
];
