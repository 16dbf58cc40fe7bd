const OUTCOMES = {NotAllowedError: 'cancelled', InvalidStateError: 'alreadyHere'};

function toOutcome(prompt) {
  return prompt.then(
    (credential) => ({outcome: 'success', credential: credential.toJSON()}),
    ({name}) => ({outcome: OUTCOMES[name] ?? 'failed'}),
  );
}

/** The browser's own passkeys. */
export function createPreviewPasskeys() {
  const {credentials} = navigator;
  const {PublicKeyCredential} = window;
  return {
    isSupported: () => Boolean(PublicKeyCredential?.parseCreationOptionsFromJSON),
    phoneName: () => 'Browser preview',
    create: (options) =>
      toOutcome(credentials.create({publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(options)})),
    get: (options) => toOutcome(credentials.get({publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(options)})),
  };
}
