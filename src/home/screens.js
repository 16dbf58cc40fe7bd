export const homeScreens = [
  {name: 'Home', title: 'brand.name', load: () => require('./HomeScreen.js').HomeScreen, options: {headerShown: false}},
  // A screen of its own, so that the drag library loads when she edits and not at launch.
  {name: 'EditHome', title: 'home.edit.title', load: () => require('./EditHomeScreen.js').EditHomeScreen},
  {
    name: 'Glance',
    title: 'home.glance.title',
    load: () => require('./glance/GlanceScreen.js').GlanceScreen,
    needs: ['slots', 'doses'],
  },
];
