// It is paid, but the screen checks that itself: a sheet's own check outlasts a subscription, as the sheet does.
export const compatibilityScreens = [
  {
    name: 'Compatibility',
    title: 'compatibility.title',
    load: () => require('./CompatibilityScreen.js').CompatibilityScreen,
  },
];
