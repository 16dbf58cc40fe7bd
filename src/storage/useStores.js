import {createContext, useContext} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

export const DatabaseContext = createContext(null);

export function useDatabase() {
  return useContext(DatabaseContext);
}

export function useStores() {
  return useDatabase().stores;
}

/** Redraws only when what `select` takes from the records (an object by id) changes, compared one level deep. */
export function useSelection(kind, select) {
  return useStore(
    useStores()[kind],
    useShallow((state) => select(state.records)),
  );
}

export function useRecord(kind, id) {
  return useStore(useStores()[kind], (state) => state.records[id]);
}

export function useRecords(kind) {
  return useSelection(kind, Object.values);
}
