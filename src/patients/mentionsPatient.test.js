import {mentionsPatient} from './mentionsPatient.js';

const SLOTS = [
  {name: 'Mrs. Tést Marker-Name', room: '412B'},
  {name: 'Q.Z.', room: ''},
];

test.each(["marker's drain", 'TEST', 'rm412', '412 b', 'Call for QZ', 'q.z. labs'])('%j names a patient', (text) => {
  expect(mentionsPatient(text, SLOTS)).toBe(true);
});

test.each(['Cardiac markers', 'Ext 4120', 'Group B strep', ''])('%j names nobody', (text) => {
  expect(mentionsPatient(text, SLOTS)).toBe(false);
});
