import {useMemo, useState} from 'react';
import {looksOf} from './pillLooks.js';
import {PAGE_SIZE, search} from './search/search.js';

const BLANK = {text: '', kind: null, pillLook: {color: null, shapeGroup: null}, limit: PAGE_SIZE};

/** What she has asked for, and its `result`, which is null until she types or picks a kind. */
export function useSearch(catalog, favorites) {
  const [request, setRequest] = useState(BLANK);

  const result = useMemo(() => {
    const {text, kind, pillLook, limit} = request;
    if (text.trim() === '' && kind === null) {
      return null;
    }
    const looks = kind === 'pill' ? looksOf(pillLook) : [];
    return search(catalog.collections(), text, {favorites, kind, looks, limit});
  }, [catalog, favorites, request]);

  return {
    ...request,
    result,
    change: (changes) => setRequest((old) => ({...old, ...changes, limit: PAGE_SIZE})),
    showMore: () => setRequest((old) => ({...old, limit: old.limit + PAGE_SIZE})),
  };
}
