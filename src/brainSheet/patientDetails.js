import {parseAge} from '../../common/age.js';
import {toFieldText} from '../../common/typedNumber.js';

/** What the details form holds, for a slot or for a new patient. */
export function detailsEntry({room = '', name = '', age = null, sex = null} = {}) {
  return {room, name, sex, age: {text: toFieldText(age?.value), unit: age?.unit ?? 'years'}};
}

export function readDetails({room, name, sex, age}) {
  const typed = parseAge(age.text, age.unit);
  return typed.error ? typed : {details: {room: room.trim(), name: name.trim(), sex, age: typed.age}};
}

/** "ICU · 67 years · Female" */
export function patientSummary({shiftType, age, sex}, t) {
  return [
    t(`brainSheet.shiftTypes.${shiftType}`),
    age && t(`labs.age.${age.unit}`, {count: age.value}),
    sex && t(`patient.sex.${sex}`),
  ]
    .filter(Boolean)
    .join(' · ');
}
