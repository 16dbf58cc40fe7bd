import {watchContentLoaded} from '../../test/contentLoaded.js';

test('launch loads no tool’s content', async () => {
  const loaded = watchContentLoaded();
  await require('../../test/app.js').openApp();
  expect(loaded.map(({file}) => file).sort()).toEqual(['roles.json', 'tiles.json']);
});
