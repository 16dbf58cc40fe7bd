export const sheetLabsScreens = [
  {
    name: 'SheetLabs',
    title: 'labs.title',
    load: () => require('./SheetLabsScreen.js').SheetLabsScreen,
    needs: ['slots'],
  },
];
