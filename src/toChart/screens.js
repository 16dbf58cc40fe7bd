const NEEDS = ['slots', 'doses'];

export const toChartScreens = [
  {
    name: 'ToChartPatients',
    title: 'toChart.title',
    load: () => require('./ToChartPatientsScreen.js').ToChartPatientsScreen,
    needs: NEEDS,
  },
  {name: 'ToChart', title: 'toChart.title', load: () => require('./ToChartScreen.js').ToChartScreen, needs: NEEDS},
  {
    name: 'QuickNote',
    title: 'toChart.note.title',
    load: () => require('./QuickNoteScreen.js').QuickNoteScreen,
    needs: ['slots'],
  },
];
