import er from '../../../json/templates/er.json' with {type: 'json'};
import icu from '../../../json/templates/icu.json' with {type: 'json'};
import ld from '../../../json/templates/ld.json' with {type: 'json'};
import medsurg from '../../../json/templates/medsurg.json' with {type: 'json'};
import tele from '../../../json/templates/tele.json' with {type: 'json'};
import {mentionsPatient} from '../../patients/mentionsPatient.js';

export const BUILT_IN_TEMPLATES = [medsurg, tele, icu, er, ld];

const BUILT_IN_LABELS = new Set(BUILT_IN_TEMPLATES.flatMap(({rows}) => rows.map((row) => row.label)));

export function builtInTemplate(shiftType) {
  return BUILT_IN_TEMPLATES.find((template) => template.shiftType === shiftType);
}

export function missingStandardRows({shiftType, rows}) {
  return builtInTemplate(shiftType).rows.filter(({key}) => !rows.some((row) => row.key === key));
}

/** A template may leave the phone, so it takes a sheet's rows, none of its values, and no word that names a patient. */
export function templateFromSheet({id, name, slot}, {slots, templates}) {
  const template = {id, name: name.trim(), shiftType: slot.shiftType, builtIn: false, rows: slot.rows};
  if (template.name === '') {
    return {error: 'brainSheet.templates.needsName'};
  }
  if (templates.some((other) => other.id !== id && other.name.toLowerCase() === template.name.toLowerCase())) {
    return {error: 'brainSheet.templates.nameTaken'};
  }
  const texts = [template.name, ...slot.rows.flatMap((row) => [row.label, ...(row.options ?? [])])];
  const text = texts.find((typed) => !BUILT_IN_LABELS.has(typed) && mentionsPatient(typed, slots));
  return text ? {error: 'brainSheet.templates.mentionsPatient', text} : {template};
}
