import {useEffect, useState} from 'react';
import {useBackgroundApi} from '../../api/useApi.js';
import {useServerData} from '../../api/useServerData.js';

/** Reads on from the first page until it has `count`. `followers` remembers the page that came after each. */
async function readPages({api, params, firstPage, count, followers}) {
  const pages = [firstPage];
  while (pages.length < count && pages.at(-1).nextCursor) {
    const last = pages.at(-1);
    if (!followers.has(last)) {
      const {data, error} = await api.get('/listings', {...params, cursor: last.nextCursor});
      if (error) {
        return {pages, moreError: error};
      }
      followers.set(last, data);
    }
    pages.push(followers.get(last));
  }
  return {pages};
}

/**
 * The listings that fit `params`, which must be memoised. When the first page is read again, so are the later ones,
 * so that she comes back from a listing to a list that is current and still scrolled to her place.
 */
export function useListings(params) {
  const api = useBackgroundApi();
  const {data: firstPage, error, reload} = useServerData('/listings', {params});
  const [followers] = useState(() => new WeakMap());
  const [wanted, setWanted] = useState({});
  const [loaded, setLoaded] = useState({});
  const count = wanted.params === params ? wanted.count : 1;

  useEffect(() => {
    let isCurrent = true;
    if (firstPage && count > 1) {
      readPages({api, params, firstPage, count, followers}).then((read) => isCurrent && setLoaded({params, ...read}));
    }
    return () => {
      isCurrent = false;
    };
  }, [api, params, firstPage, count, followers]);

  if (!firstPage) {
    return {error, reload};
  }
  const {pages, moreError} = loaded.params === params ? loaded : {pages: [firstPage]};
  const more = pages.at(-1).nextCursor && {
    error: moreError,
    isLoading: count > pages.length,
    load: () => setWanted({params, count: pages.length + 1}),
  };
  return {listings: pages.flatMap((page) => page.listings), error, reload, more};
}
