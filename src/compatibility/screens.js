export const compatibilityScreens = [
  {
    name: 'Compatibility',
    title: 'compatibility.title',
    load: () => require('./CompatibilityScreen.js').CompatibilityScreen,
    paid: true,
  },
];
