// The cards need no stored kind: they have to open even when the vault can't.
export const codeCardsScreens = [
  {name: 'CodeCards', title: 'codeCards.title', load: () => require('./CodeCardsScreen.js').CodeCardsScreen},
  {name: 'CodeCard', title: 'codeCards.title', load: () => require('./CodeCardScreen.js').CodeCardScreen},
  {
    name: 'CodeLog',
    title: 'codeCards.log.title',
    load: () => require('./CodeLogScreen.js').CodeLogScreen,
    needs: ['codes'],
  },
];
