import {devAi} from './devAi.js';
import {devStore} from './devStore.js';

/**
 * What stands in for outside services in `npm run dev` and the journeys. Each is a function, which may be async,
 * and gives any of `{settings, services, stop}`.
 */
export const STAND_INS = [devAi, devStore];
