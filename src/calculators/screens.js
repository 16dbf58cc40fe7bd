// The calculators need no stored kind, so they open even when patient data can't.
export const calculatorsScreens = [
  {
    name: 'Calculators',
    title: 'calculators.title',
    load: () => require('./CalculatorsScreen.js').CalculatorsScreen,
    paid: true,
  },
];
