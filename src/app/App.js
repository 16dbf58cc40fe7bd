import {useEffect, useState} from 'react';
import {createApi} from '../api/api.js';
import {createSession} from '../api/session.js';
import {ApiContext} from '../api/useApi.js';
import {ErrorBoundary} from '../components/ErrorBoundary.js';
import {StorageGate} from '../components/StorageGate.js';
import {ServicesContext} from '../services/useServices.js';
import {createDatabase} from '../storage/database.js';
import {DatabaseContext} from '../storage/useStores.js';
import {FailedSaveDialog} from './FailedSaveDialog.js';
import {Navigation} from './Navigation.js';
import {NEEDED_AT_LAUNCH, STORED_KINDS} from './storedKinds.js';
import {UiProviders} from './UiProviders.js';

export function App({services}) {
  const [database] = useState(() => createDatabase(services, STORED_KINDS));
  const [api] = useState(() =>
    createApi({
      network: services.network,
      session: createSession({secrets: services.secrets, thisPhone: database.stores.thisPhone}),
    }),
  );

  useEffect(() => {
    database.open();
  }, [database]);

  return (
    <ServicesContext value={services}>
      <DatabaseContext value={database}>
        <ApiContext value={api}>
          <UiProviders>
            <ErrorBoundary>
              <StorageGate kinds={NEEDED_AT_LAUNCH}>
                <Navigation />
              </StorageGate>
            </ErrorBoundary>
            <FailedSaveDialog />
          </UiProviders>
        </ApiContext>
      </DatabaseContext>
    </ServicesContext>
  );
}
