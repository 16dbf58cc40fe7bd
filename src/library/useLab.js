import {preferredUnit} from '../labs/labUnits.js';
import {useAnalytes} from '../labs/useAnalytes.js';
import {useSettings} from '../storage/useSettings.js';

const ANY_ADULT = {age: null, sex: null};

/** What Labs needs to give a lab entry's adult range, in her units. */
export function useLab({analyteId}) {
  const analyte = useAnalytes()[analyteId];
  return {analyte, unit: preferredUnit(analyte, useSettings().labUnits), patient: ANY_ADULT};
}
