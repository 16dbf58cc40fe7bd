import {useAccount} from '../account/useAccount.js';
import {ErrorBoundary} from '../components/ErrorBoundary.js';

/** An error boundary that reports what it catches. */
export function CrashBoundary({screen, ...props}) {
  const {telemetry} = useAccount();
  return <ErrorBoundary onCrash={(error) => telemetry.crashed(error, screen)} {...props} />;
}
