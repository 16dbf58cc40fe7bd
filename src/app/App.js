import {useEffect, useState} from 'react';
import {AccountProvider} from '../account/AccountProvider.js';
import {LockProvider} from '../lock/LockProvider.js';
import {ServicesContext} from '../services/useServices.js';
import {createDatabase} from '../storage/database.js';
import {DatabaseContext} from '../storage/useStores.js';
import {SyncKeeper} from '../sync/SyncKeeper.js';
import {CrashBoundary} from '../telemetry/CrashBoundary.js';
import {TelemetryKeeper} from '../telemetry/TelemetryKeeper.js';
import {FailedSaveDialog} from './FailedSaveDialog.js';
import {LaunchGate} from './LaunchGate.js';
import {Navigation} from './Navigation.js';
import {STORED_KINDS} from './storedKinds.js';
import {UiProviders} from './UiProviders.js';

export function App({services}) {
  const [database] = useState(() => createDatabase(services, STORED_KINDS));

  useEffect(() => {
    database.open();
  }, [database]);

  return (
    <ServicesContext value={services}>
      <DatabaseContext value={database}>
        <AccountProvider>
          <UiProviders>
            <CrashBoundary>
              <LaunchGate>
                <LockProvider>
                  <Navigation />
                </LockProvider>
                <CrashBoundary unseen>
                  <SyncKeeper />
                  <TelemetryKeeper />
                </CrashBoundary>
              </LaunchGate>
            </CrashBoundary>
            <FailedSaveDialog />
          </UiProviders>
        </AccountProvider>
      </DatabaseContext>
    </ServicesContext>
  );
}
