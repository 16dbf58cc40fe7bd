import {createShelf} from './shelf.js';

const OWNERS = 'shelfOwners';
const BEFORE_SIGN_IN = {number: 0, turn: 0};

function isOwnerNote({email, number, turn}) {
  return Boolean(email) && number >= 0 && turn > 0;
}

/**
 * Each account that signs in on this phone has its own shelf, so one's records can't be sent to another.
 * The first takes over what she saved before signing in, and signing out leaves the shelf in use.
 */
export function createAccountShelves(storage) {
  const shelfAt = (number) => createShelf(storage, number === 0 ? 'plain' : `plain${number}`);
  let reading = null;

  async function readOwners() {
    const {values: owners, damagedIds} = await shelfAt(0).read(OWNERS, isOwnerNote);
    const latest = owners.reduce((a, b) => (a.turn > b.turn ? a : b), BEFORE_SIGN_IN);
    return {owners, latest, unusedNumber: owners.length + damagedIds.length};
  }

  return {
    // Stores open at the same moment, and share one look-up.
    async findShelf() {
      reading ??= readOwners().finally(() => {
        reading = null;
      });
      const {number, email} = (await reading).latest;
      return {...shelfAt(number), owner: email};
    },

    /** One write, so a switch is never half done. Resolves to whether another account's shelf was in use. */
    async switchTo(email) {
      const {owners, latest, unusedNumber} = await readOwners();
      const number = owners.find((owner) => owner.email === email)?.number ?? unusedNumber;
      await shelfAt(0).write(OWNERS, {[number]: {email, number, turn: latest.turn + 1}});
      return number !== latest.number;
    },
  };
}
