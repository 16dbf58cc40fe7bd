import {useEffect} from 'react';
import {createCatalog} from './catalog.js';
import {loadFullSets} from './fullSets.js';

const catalog = createCatalog(loadFullSets);

/** The catalog, which gets ready one kind at a time once the screen is drawn, while she reaches for the keyboard. */
export function useCatalog() {
  useEffect(() => {
    let timer;
    function warmUp([step, ...rest]) {
      timer = setTimeout(() => {
        step();
        if (rest.length > 0) {
          warmUp(rest);
        }
      });
    }
    warmUp(catalog.warmUps);
    return () => clearTimeout(timer);
  }, []);

  return catalog;
}
