import {flagLook} from '../labs/flagLook.js';
import {formatNamedResult} from '../labs/formatLab.js';
import {describeDripChange} from './dripChanges.js';

/** What happened, in one line, with neither its time nor who the patient is. */
export function describeEvent(event, t) {
  switch (event.kind) {
    case 'note':
      return event.note.text;
    case 'drip':
      return describeDripChange(event.change, t);
    case 'lab':
      return t('toChart.events.lab', {
        result: formatNamedResult(event.analyte, event.lab),
        flag: flagLook(event.flag, event.analyte, t).label,
      });
    default:
      return t(`toChart.events.${event.kind}`, {name: event.dose.drugName});
  }
}
