import {useMemo} from 'react';
import {useRecents} from '../storage/useRecents.js';
import {useRecords} from '../storage/useStores.js';
import {collectFavorites} from './catalog.js';

/** Her `starred` and `recent` entries. One that this build no longer has is left out. */
export function useFavorites(catalog) {
  const stars = useRecords('stars');
  const [recentIds] = useRecents('library');

  return useMemo(() => {
    const entriesOf = (ids) => ids.map(catalog.findEntry).filter(Boolean);
    const starredIds = [...stars].sort((a, b) => b.starredAt - a.starredAt).map(({id}) => id);
    const starred = entriesOf(starredIds);
    const recent = entriesOf(recentIds.filter((id) => !starredIds.includes(id)));
    return {starred, recent, collections: collectFavorites([...starred, ...recent])};
  }, [catalog, stars, recentIds]);
}
