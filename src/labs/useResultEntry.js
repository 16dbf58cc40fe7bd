import {useState} from 'react';
import {useSettings} from '../storage/useSettings.js';
import {preferredUnit} from './labUnits.js';
import {parseResult} from './typedResult.js';

/** ResultField's props for one analyte, starting empty in the unit that she prefers. */
export function useResultEntry(analyte) {
  const {labUnits} = useSettings();
  const [entry, onChange] = useState({text: '', unit: preferredUnit(analyte, labUnits)});
  return {analyte, entry, onChange, reading: parseResult(entry.text, analyte, entry.unit)};
}
