import {useState} from 'react';
import {ApiContext} from '../api/useApi.js';
import {useServices} from '../services/useServices.js';
import {useDatabase} from '../storage/useStores.js';
import {createAccount} from './account.js';
import {AccountContext} from './useAccount.js';

export function AccountProvider({children}) {
  const services = useServices();
  const database = useDatabase();
  const [account] = useState(() => createAccount(services, database));

  return (
    <AccountContext value={account}>
      <ApiContext value={account.api}>{children}</ApiContext>
    </AccountContext>
  );
}
