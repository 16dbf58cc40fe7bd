import {portsFrom} from '../../dev/ports.js';

// Not the ports of `npm run dev`, so that both can run at once.
export const JOURNEY_PORTS = portsFrom(process.env.PREVIEW_PORT || 8090);

export const JOURNEY_LOG = `build/server-${JOURNEY_PORTS.api}.log`;
