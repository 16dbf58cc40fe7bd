import {useTranslation} from 'react-i18next';
import {LegalLinks} from '../billing/LegalLinks.js';
import {Button} from '../components/Button.js';
import {Notice} from '../components/Notice.js';
import {Text} from '../components/Text.js';
import {TextField} from '../components/TextField.js';
import {useServices} from '../services/useServices.js';
import {SignInStep} from './SignInStep.js';

export function EmailStep({signIn, email, onChangeEmail}) {
  const {t} = useTranslation();
  const {passkeys} = useServices();
  const {problem, busyWith} = signIn;
  const sendCode = () => signIn.sendCode(email.trim());

  function changeEmail(text) {
    signIn.clearProblem();
    onChangeEmail(text);
  }

  return (
    <SignInStep
      problem={problem}
      action={{
        label: t('signIn.sendCode'),
        loading: busyWith === 'sendCode',
        disabled: email.trim() === '',
        onPress: sendCode,
      }}
    >
      <Text>{t('signIn.why')}</Text>
      <TextField
        label={t('signIn.email')}
        hint={t('signIn.emailHint')}
        error={problem?.field === 'email' && t(problem.error)}
        value={email}
        onChangeText={changeEmail}
        onSubmitEditing={sendCode}
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="email"
        importantForAutofill="yes"
        returnKeyType="send"
      />
      {passkeys.isSupported() && (
        <Button
          kind="outlined"
          icon="key-outline"
          label={t('signIn.usePasskey')}
          loading={busyWith === 'offerPasskey'}
          onPress={signIn.offerPasskey}
        />
      )}
      <Notice tone="action" icon="shield-lock-outline" text={t('signIn.patientsStay')} />
      <LegalLinks />
    </SignInStep>
  );
}
