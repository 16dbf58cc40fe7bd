import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSnackbar} from '../components/Snackbar.js';
import {useServices} from '../services/useServices.js';
import {useStores} from '../storage/useStores.js';
import {PASSKEY_PROBLEMS} from './passkeyProblems.js';
import {useAccount} from './useAccount.js';

const REFUSALS = {
  codeExpired: {field: 'code', error: 'signIn.codeExpired'},
  mailFailed: {error: 'signIn.mailFailed'},
  passkeyRefused: {error: 'passkeys.failed'},
  unknownPasskey: {error: 'passkeys.unknown'},
  wrongCode: {field: 'code', error: 'signIn.wrongCode'},
};
const BAD_EMAIL = {field: 'email', error: 'signIn.badEmail'};

/** Leaves the Sign-in screen once she is signed in. */
function useFinish() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const {profile} = useStores();

  return ({email, hasSetAside}) => {
    showSnackbar(t(hasSetAside ? 'signIn.doneAndSetAside' : 'signIn.done', {email}));
    if (!navigation.isFocused()) {
      return;
    }
    // An account that is new to this phone missed onboarding, where a role is chosen.
    if (profile.all().length === 0) {
      navigation.replace('Role');
    } else {
      navigation.goBack();
    }
  };
}

/**
 * The steps of signing in. `sent` is the {email, at} of the code that she is waiting for, `busyWith` names the step
 * under way, and `problem` is the last one's {error, field?}.
 */
export function useSignIn() {
  const {clock, passkeys} = useServices();
  const account = useAccount();
  const finish = useFinish();
  const [sent, setSent] = useState(null);
  const [busyWith, setBusyWith] = useState(null);
  const [problem, setProblem] = useState(null);
  // A code works once, so if the signal drops just after it is taken, her next try has to reuse its token.
  const redeemed = useRef(null);

  const post = (path, body) => account.api.post(path, body, {token: null});

  function step(name, work) {
    return async (input) => {
      if (!busyWith) {
        setBusyWith(name);
        setProblem(null);
        const result = await work(input);
        setProblem(result?.error ? (REFUSALS[result.code] ?? result) : null);
        setBusyWith(null);
      }
    };
  }

  async function signInWith(reply) {
    const result = reply.error ? reply : await account.signIn(reply.data.token);
    return result.error ? result : finish(result);
  }

  async function sendCode(email) {
    const result = await post('/auth/code/request', {email});
    if (!result.error) {
      redeemed.current = null;
      setSent({email, at: clock.now()});
    }
    return result.code === 'badRequest' ? BAD_EMAIL : result;
  }

  async function verifyCode(code) {
    if (!redeemed.current?.data) {
      redeemed.current = await post('/auth/code/verify', {email: sent.email, code});
    }
    return signInWith(redeemed.current);
  }

  async function offerPasskey() {
    const options = await post('/auth/passkey/options');
    if (options.error) {
      return options;
    }
    const {outcome, credential} = await passkeys.get(options.data);
    return credential ? signInWith(await post('/auth/passkey/verify', {credential})) : PASSKEY_PROBLEMS[outcome];
  }

  return {
    sent,
    busyWith,
    problem,
    sendCode: step('sendCode', sendCode),
    verifyCode: step('verifyCode', verifyCode),
    offerPasskey: step('offerPasskey', offerPasskey),
    changeEmail: step('changeEmail', () => setSent(null)),
    clearProblem: () => setProblem(null),
  };
}
