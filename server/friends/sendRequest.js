import {DAY_MS} from '../../common/time.js';
import {Refusal} from '../http/Refusal.js';
import {lockPair} from './peopleQueries.js';
import {answerRequest, deleteLink, insertRequest, selectLink} from './queries.js';
import {handleNeeded, noSuchPerson, yourself} from './refusals.js';

const DAYS_AFTER_DECLINE = 30;

function refuseRepeat(link, fromId, now) {
  if (link.state === 'accepted') {
    throw new Refusal(409, 'alreadyFriends', 'You are already friends.');
  }
  if (link.fromId !== fromId) {
    return;
  }
  if (link.state === 'pending') {
    throw new Refusal(409, 'alreadyRequested', 'You have already sent this request.');
  }
  if (now < link.changedAt.getTime() + DAYS_AFTER_DECLINE * DAY_MS) {
    throw new Refusal(409, 'askedRecently', `A declined request can be sent again after ${DAYS_AFTER_DECLINE} days.`);
  }
}

/** Gives the link's new state, which is 'accepted' if the other had already asked. Runs in a transaction. */
export async function sendRequest(client, {fromId, toId, now}) {
  if (fromId === toId) {
    throw yourself('send a request to');
  }
  const [sender, receiver] = await lockPair(client, fromId, toId);
  if (!sender?.handle) {
    throw handleNeeded();
  }
  // A block looks the same as an account that is gone.
  if (!receiver?.handle || receiver.isBlocked) {
    throw noSuchPerson();
  }

  const link = await selectLink(client, fromId, toId);
  if (link) {
    refuseRepeat(link, fromId, now);
  }
  if (link?.state === 'pending') {
    await answerRequest(client, {fromId: toId, toId: fromId, state: 'accepted', now});
    return 'accepted';
  }
  await deleteLink(client, fromId, toId, ['declined']);
  await insertRequest(client, {fromId, toId, now});
  return 'pending';
}
