const NEEDS = ['doses', 'slots', 'shift', 'recentDoses'];

export const medTimerScreens = [
  {name: 'MedTimer', title: 'medTimer.title', load: () => require('./MedTimerScreen.js').MedTimerScreen, needs: NEEDS},
  {name: 'Doses', title: 'medTimer.title', load: () => require('./DosesScreen.js').DosesScreen, needs: NEEDS},
  {name: 'DoseForm', title: 'medTimer.add', load: () => require('./DoseFormScreen.js').DoseFormScreen, needs: NEEDS},
  {
    name: 'GivenEarlier',
    title: 'medTimer.givenEarlier',
    load: () => require('./GivenEarlierScreen.js').GivenEarlierScreen,
    needs: NEEDS,
  },
];
