import {useRecord, useStores} from './useStores.js';

const MOST_KEPT = 8;
const NONE = [];

/**
 * What she picked last from a bundled list, newest first, and a function that adds to it.
 * It isn't encrypted, so give it ids of bundled content and never anything typed.
 */
export function useRecents(listName) {
  const {recents} = useStores();
  const ids = useRecord('recents', listName)?.ids ?? NONE;

  function remember(id) {
    return recents.saveQuietly(listName, (list) => ({
      ids: [...new Set([id, ...(list?.ids ?? NONE)])].slice(0, MOST_KEPT),
    }));
  }

  return [ids, remember];
}
