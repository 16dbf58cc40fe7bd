import {useMemo} from 'react';
import {useUnitNumbers} from '../storage/useUnitNumbers.js';
import {BUNDLED_ANALYTES} from './analytes.js';
import {withUnitLimits} from './unitLimits.js';

/** The analytes by id, with her unit's limits. Every screen reads them here, so that no two disagree on a limit. */
export function useAnalytes() {
  const unitNumbers = useUnitNumbers();
  return useMemo(() => withUnitLimits(BUNDLED_ANALYTES, unitNumbers), [unitNumbers]);
}
