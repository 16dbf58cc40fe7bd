import {useState} from 'react';
import {useSession} from '../api/useSession.js';
import {CodeStep} from './CodeStep.js';
import {EmailStep} from './EmailStep.js';
import {useSignIn} from './useSignIn.js';

export function SignInScreen() {
  const signIn = useSignIn();
  const [email, setEmail] = useState(useSession().email ?? '');

  return signIn.sent ? (
    <CodeStep key={signIn.sent.at} signIn={signIn} />
  ) : (
    <EmailStep signIn={signIn} email={email} onChangeEmail={setEmail} />
  );
}
