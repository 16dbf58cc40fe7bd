import {randomUUID} from 'node:crypto';

/** A phone that holds at most one passkey, and whose owner agrees to every prompt. */
export function createTestPasskeys() {
  let credential = null;
  return {
    isSupported: () => true,
    phoneName: () => 'Test phone',

    async create({excludeCredentials}) {
      if (excludeCredentials.some(({id}) => id === credential?.id)) {
        return {outcome: 'alreadyHere'};
      }
      credential = {id: randomUUID()};
      return {outcome: 'success', credential};
    },

    get: async () => (credential ? {outcome: 'success', credential} : {outcome: 'noneHere'}),
  };
}
