export const sheetDripsScreens = [
  {
    name: 'SheetDrips',
    title: 'drips.title',
    load: () => require('./SheetDripsScreen.js').SheetDripsScreen,
    needs: ['slots'],
  },
  {
    name: 'SheetDrip',
    title: 'drips.formTitle',
    load: () => require('./SheetDripScreen.js').SheetDripScreen,
    needs: ['slots'],
  },
];
