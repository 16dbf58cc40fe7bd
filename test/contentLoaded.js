import {readdirSync, statSync} from 'node:fs';
import path from 'node:path';

/** Returns a list that gains the {file, bytes} of each bundled JSON file as the app loads it. Call it before the app. */
export function watchContentLoaded() {
  const loaded = [];
  for (const file of readdirSync('json', {recursive: true}).filter((name) => name.endsWith('.json'))) {
    const fullPath = path.resolve('json', file);
    jest.doMock(fullPath, () => {
      loaded.push({file, bytes: statSync(fullPath).size});
      return jest.requireActual(fullPath);
    });
  }
  return loaded;
}
