import {watchContentLoaded} from '../../test/contentLoaded.js';

test('opening a card loads that card only', async () => {
  const loaded = watchContentLoaded();
  const {openApp, tap} = require('../../test/app.js');
  await openApp();
  await tap('Code Cards');
  const loadedBefore = loaded.length;
  await tap('Child cardiac arrest');
  expect(loaded.slice(loadedBefore).map(({file}) => file)).toEqual(['codeCards/childArrest.json']);
});
