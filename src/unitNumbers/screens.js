const SHARED = {title: 'unitNumbers.title', needs: ['unitNumbers'], paid: true};

export const unitNumbersScreens = [
  {...SHARED, name: 'UnitNumbers', load: () => require('./UnitNumbersScreen.js').UnitNumbersScreen},
  {...SHARED, name: 'UnitLab', load: () => require('./UnitLabScreen.js').UnitLabScreen},
  {...SHARED, name: 'UnitDrug', load: () => require('./UnitDrugScreen.js').UnitDrugScreen},
];
