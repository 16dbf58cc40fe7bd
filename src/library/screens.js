export const libraryScreens = [
  {
    name: 'Library',
    title: 'library.title',
    load: () => require('./LibraryScreen.js').LibraryScreen,
    needs: ['stars'],
    paid: true,
  },
  {
    name: 'LibraryEntry',
    title: 'library.title',
    load: () => require('./EntryScreen.js').EntryScreen,
    needs: ['stars', 'audits'],
    paid: true,
  },
];
