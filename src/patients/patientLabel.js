// "412" needs the word Room in front of it. "Bed 4" and "Trauma 2" don't.
const NAMES_ITS_PLACE = /^\p{L}{2,}/u;

/** Who a slot is, in one line: "Room 412 · Patient C". */
export function patientLabel({letter, room, name}, t) {
  const place = room && (NAMES_ITS_PLACE.test(room) ? room : t('patient.room', {room}));
  // Two patients can share a room or a name, so only both together make the letter unnecessary.
  const slotLetter = !(room && name) && t('patient.letter', {letter});
  return [place, name, slotLetter].filter(Boolean).join(' · ');
}
