import {Platform} from 'react-native';
import {getModel} from 'react-native-device-info';
import {Passkey} from 'react-native-passkey';

// The library answers yes on iOS 15 too, where passkeys were only a developer preview.
const FIRST_IOS_VERSION = 16;

const OUTCOMES = {UserCancelled: 'cancelled', NoCredentials: 'noneHere', CredentialAlreadyExists: 'alreadyHere'};

function toOutcome(prompt) {
  return prompt.then(
    (credential) => ({outcome: 'success', credential}),
    ({error}) => ({outcome: OUTCOMES[error] ?? 'failed'}),
  );
}

/** `create` and `get` take the server's options untouched, and resolve to {outcome, credential?}. */
export function createPasskeys() {
  return {
    isSupported: () =>
      Platform.OS === 'ios' ? parseInt(Platform.Version, 10) >= FIRST_IOS_VERSION : Passkey.isSupported(),
    phoneName: getModel,
    create: (options) => toOutcome(Passkey.create(options)),
    get: (options) => toOutcome(Passkey.get(options)),
  };
}
