import {createContext, useContext} from 'react';

export const AccountContext = createContext(null);

/** What `createAccount` made. */
export function useAccount() {
  return useContext(AccountContext);
}
