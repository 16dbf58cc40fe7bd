import {useState} from 'react';

/** A list's props for pulling down to `reload`. */
export function usePullToRefresh(reload) {
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    await reload();
    setRefreshing(false);
  }

  return {refreshing, onRefresh};
}
