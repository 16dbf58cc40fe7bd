const ACCESS = {needs: ['carePlans'], paid: true};

export const carePlansScreens = [
  {name: 'CarePlans', title: 'carePlans.title', load: () => require('./CarePlansScreen.js').CarePlansScreen, ...ACCESS},
  {
    name: 'NursingProblems',
    title: 'carePlans.new',
    load: () => require('./ProblemsScreen.js').ProblemsScreen,
    ...ACCESS,
  },
  {name: 'CarePlan', title: 'carePlans.plan', load: () => require('./CarePlanScreen.js').CarePlanScreen, ...ACCESS},
];
