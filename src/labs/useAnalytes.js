import {BUNDLED_ANALYTES} from './analytes.js';

/** The analytes by id. Every screen reads them here, so the sheet and the reference can't disagree on a limit. */
export function useAnalytes() {
  return BUNDLED_ANALYTES;
}
