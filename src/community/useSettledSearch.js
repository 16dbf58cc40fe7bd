import {useEffect, useState} from 'react';
import {MOST_SEARCH_LENGTH} from '../../common/community/search.js';

const PAUSE_MS = 200;

/** A SearchField's props, and the `search` to send, which follows them when she pauses. */
export function useSettledSearch() {
  const [typed, setTyped] = useState('');
  const [search, setSearch] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setSearch(typed.trim()), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  return {search, searchField: {value: typed, onChangeText: setTyped, maxLength: MOST_SEARCH_LENGTH}};
}
