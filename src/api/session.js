export const SESSION_ID = 'session';
const TOKEN_NAME = 'sessionToken';

/**
 * Who is signed in. The token is in the keychain, and counts only while the session's record is on the phone,
 * because an iOS keychain outlives an uninstall.
 */
export function createSession({secrets, thisPhone}) {
  function isSignedIn() {
    const record = thisPhone.get(SESSION_ID);
    return Boolean(record) && !record.isExpired;
  }

  /** Null when she isn't signed in. Throws if the keychain can't be read. */
  async function getToken() {
    return isSignedIn() ? secrets.get(TOKEN_NAME) : null;
  }

  return {
    getToken,
    getEmail: () => thisPhone.get(SESSION_ID)?.email,
    getUserId: () => (isSignedIn() ? thisPhone.get(SESSION_ID).userId : null),

    async start({token, userId, email}) {
      await secrets.set(TOKEN_NAME, token);
      return thisPhone.put({id: SESSION_ID, userId, email, isExpired: false});
    },

    /** A late refusal of an earlier token says nothing about the one that she has now. */
    async expire(refusedToken) {
      if (isSignedIn() && refusedToken === (await getToken())) {
        await thisPhone.update(SESSION_ID, (record) => ({...record, isExpired: true}));
      }
    },

    async end() {
      const hasEnded = await thisPhone.remove(SESSION_ID);
      if (hasEnded) {
        // With its record gone, a token that the keychain won't give up is never used.
        await secrets.remove(TOKEN_NAME).catch(() => {});
      }
      return hasEnded;
    },
  };
}
