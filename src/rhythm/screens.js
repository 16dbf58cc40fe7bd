export const rhythmScreens = [
  {name: 'Rhythm', title: 'rhythm.title', load: () => require('./RhythmScreen.js').RhythmScreen, paid: true},
  {
    name: 'RhythmHistory',
    title: 'rhythm.history.title',
    load: () => require('./history/HistoryScreen.js').HistoryScreen,
    needs: ['rhythmResults'],
    paid: true,
  },
  {
    name: 'SavedRhythm',
    title: 'rhythm.history.savedTitle',
    load: () => require('./history/SavedRhythmScreen.js').SavedRhythmScreen,
    needs: ['rhythmResults'],
    paid: true,
  },
];
