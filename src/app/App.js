import {useEffect, useState} from 'react';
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

  useEffect(() => {
    database.open();
  }, [database]);

  return (
    <ServicesContext value={services}>
      <DatabaseContext value={database}>
        <UiProviders>
          <ErrorBoundary>
            <StorageGate kinds={NEEDED_AT_LAUNCH}>
              <Navigation />
            </StorageGate>
          </ErrorBoundary>
          <FailedSaveDialog />
        </UiProviders>
      </DatabaseContext>
    </ServicesContext>
  );
}
