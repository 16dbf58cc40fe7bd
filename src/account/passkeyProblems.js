/** What to say for each outcome of the phone's passkey prompt. Cancelling it needs no word. */
export const PASSKEY_PROBLEMS = {
  alreadyHere: {error: 'passkeys.alreadyHere'},
  cancelled: {},
  failed: {error: 'passkeys.failed'},
  noneHere: {error: 'passkeys.noneHere'},
};
