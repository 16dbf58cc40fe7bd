import {Refusal} from '../http/Refusal.js';

export function noSuchListing() {
  return new Refusal(404, 'noSuchListing', 'That listing is gone, or is not yours to change.');
}
