export const rightsScreens = [
  {name: 'Ethics', title: 'ethics.title', load: () => require('./EthicsScreens.js').EthicsScreen},
  {name: 'EthicsTopic', title: 'ethics.title', load: () => require('./EthicsScreens.js').EthicsTopicScreen},
  {name: 'Unionize', title: 'unionize.title', load: () => require('./UnionizeScreens.js').UnionizeScreen},
  {name: 'UnionizeTopic', title: 'unionize.title', load: () => require('./UnionizeScreens.js').UnionizeTopicScreen},
];
