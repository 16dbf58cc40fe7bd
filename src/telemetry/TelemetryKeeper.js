import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useAccount} from '../account/useAccount.js';
import {useServices} from '../services/useServices.js';

/** Counts the launch and any uncaught error, and sends what has gathered each time that she leaves the app. */
export function TelemetryKeeper() {
  const {telemetry} = useAccount();
  const {crashes} = useServices();

  useEffect(() => crashes.onUncaught(telemetry.crashed), [crashes, telemetry]);
  useEffect(() => {
    telemetry.appOpened();
    const subscription = AppState.addEventListener('change', (state) => state === 'background' && telemetry.flush());
    return () => subscription.remove();
  }, [telemetry]);

  return null;
}
