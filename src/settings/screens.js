export const settingsScreens = [
  {name: 'Settings', title: 'settings.title', load: () => require('./SettingsScreen.js').SettingsScreen},
  {name: 'Role', title: 'settings.role.title', load: () => require('./RoleScreen.js').RoleScreen},
  {name: 'About', title: 'about.title', load: () => require('./AboutScreen.js').AboutScreen},
];
