import {z} from 'zod';
import {ERROR_CODES, EVENTS, MAX_EVENTS, SCREENS, TIERS} from './telemetryLists.js';

export {ERROR_CODES, EVENTS, MAX_EVENTS};

const telemetryEventSchema = z.strictObject({
  event: z.enum(EVENTS),
  tier: z.enum(TIERS),
  screen: z.enum(SCREENS).optional(),
  errorCode: z.enum(ERROR_CODES).optional(),
});

export const telemetrySchema = z.strictObject({events: z.array(telemetryEventSchema).min(1).max(MAX_EVENTS)});
