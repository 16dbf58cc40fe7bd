import {Refusal} from '../http/Refusal.js';

export function handleNeeded() {
  return new Refusal(409, 'handleNeeded', 'Pick a handle first.');
}

export function noSuchPerson() {
  return new Refusal(404, 'noSuchPerson', 'Nobody with that id can be found.');
}

export function yourself(action) {
  return new Refusal(400, 'yourself', `You can't ${action} yourself.`);
}
