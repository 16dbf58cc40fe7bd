import {MINUTE_MS} from '../../common/time.js';

export const TAKING_REPORT_MS = 30 * MINUTE_MS;

/** What she writes on a sheet at first is what she was handed, not what happened on her shift. */
export function wasTakingReport(slot, time) {
  return time < slot.createdAt + TAKING_REPORT_MS;
}
