import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SECOND_MS} from '../../common/time.js';
import {Button} from '../components/Button.js';
import {Column} from '../components/Layout.js';
import {Text} from '../components/Text.js';
import {TextField} from '../components/TextField.js';
import {useNow} from '../services/useNow.js';
import {SignInStep} from './SignInStep.js';

const CODE_LENGTH = 6;
// A new code cancels the last one, which may only be slow to arrive.
const RESEND_AFTER_MS = 30 * SECOND_MS;

function ResendButton({signIn: {sent, busyWith, sendCode}}) {
  const {t} = useTranslation();
  const seconds = Math.ceil((sent.at + RESEND_AFTER_MS - useNow(SECOND_MS)) / SECOND_MS);
  return (
    <Button
      kind="outlined"
      label={seconds > 0 ? t('signIn.resendIn', {seconds}) : t('signIn.resend')}
      disabled={seconds > 0}
      loading={busyWith === 'sendCode'}
      onPress={() => sendCode(sent.email)}
    />
  );
}

export function CodeStep({signIn}) {
  const {t} = useTranslation();
  const {sent, problem, busyWith, verifyCode} = signIn;
  const [code, setCode] = useState('');

  // The field has no maxLength, which would cut a pasted "123 456" short.
  function changeCode(text) {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (digits === code) {
      return;
    }
    setCode(digits);
    signIn.clearProblem();
    if (digits.length === CODE_LENGTH) {
      verifyCode(digits);
    }
  }

  return (
    <SignInStep
      problem={problem}
      action={{
        label: t('signIn.title'),
        loading: busyWith === 'verifyCode',
        disabled: code.length < CODE_LENGTH,
        onPress: () => verifyCode(code),
      }}
    >
      <Column gap={0}>
        <Text>{t('signIn.sentTo')}</Text>
        <Text variant="strong">{sent.email}</Text>
      </Column>
      <TextField
        label={t('signIn.code')}
        hint={t('signIn.codeHint')}
        error={problem?.field === 'code' && t(problem.error)}
        value={code}
        onChangeText={changeCode}
        keyboardType="number-pad"
        returnKeyType="done"
        autoComplete="one-time-code"
        importantForAutofill="yes"
        autoFocus
      />
      <Column>
        <ResendButton signIn={signIn} />
        <Button kind="text" label={t('signIn.changeEmail')} onPress={signIn.changeEmail} />
      </Column>
    </SignInStep>
  );
}
