export const alarmsScreens = [
  {name: 'Alarms', title: 'alarms.title', load: () => require('./AlarmsScreen.js').AlarmsScreen},
];
