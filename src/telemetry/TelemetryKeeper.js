import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useAccount} from '../account/useAccount.js';

/** Counts the launch, and sends what has gathered each time that she leaves the app. */
export function TelemetryKeeper() {
  const {telemetry} = useAccount();

  useEffect(() => {
    telemetry.appOpened();
    const subscription = AppState.addEventListener('change', (state) => state === 'background' && telemetry.flush());
    return () => subscription.remove();
  }, [telemetry]);

  return null;
}
