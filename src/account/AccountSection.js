import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useApi} from '../api/useApi.js';
import {useSession} from '../api/useSession.js';
import {useConfirm} from '../components/Confirm.js';
import {ListCard} from '../components/ListCard.js';
import {ListRow} from '../components/ListRow.js';
import {Section} from '../components/Section.js';
import {useSnackbar} from '../components/Snackbar.js';
import {AccountBanner} from './AccountBanner.js';
import {useAccount} from './useAccount.js';

function SignOutRow() {
  const {t} = useTranslation();
  const account = useAccount();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();

  async function signOut() {
    const count = account.sync.countUnsent();
    const question = t('account.signOutQuestion', {returnObjects: true});
    const text = count > 0 ? `${t('account.unsent', {count})}\n\n${question.text}` : question.text;
    if ((await confirm({...question, text})) && (await account.signOut())) {
      showSnackbar(t('account.signedOut'));
    }
  }

  return <ListRow icon="logout" title={t('account.signOut')} end={false} onPress={signOut} />;
}

function DeleteAccountRow() {
  const {t} = useTranslation();
  const account = useAccount();
  const api = useApi();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const [progress, setProgress] = useState(null);

  async function deleteAccount() {
    if (!(await confirm(t('account.deleteQuestion', {returnObjects: true})))) {
      return;
    }
    setProgress(t('account.deleting'));
    const {error} = await api.delete('/account');
    if (error) {
      setProgress(t('account.notDeleted', {reason: t(error)}));
    } else {
      await account.endSession();
      showSnackbar(t('account.deleted'));
    }
  }

  return (
    <ListRow
      icon="account-remove-outline"
      title={t('account.delete')}
      detail={progress}
      end={false}
      onPress={deleteAccount}
    />
  );
}

export function AccountSection() {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {isSignedIn, email} = useSession();

  return (
    <Section title={t('account.title')}>
      <AccountBanner />
      {email ? (
        <ListCard>
          <ListRow icon="account-outline" title={email} detail={isSignedIn && t('account.signedIn')} />
          {isSignedIn && (
            <ListRow icon="key-outline" title={t('passkeys.title')} onPress={() => navigate('Passkeys')} />
          )}
          <SignOutRow />
          {isSignedIn && <DeleteAccountRow />}
        </ListCard>
      ) : (
        <ListCard>
          <ListRow
            icon="login"
            title={t('signIn.title')}
            detail={t('account.whySignIn')}
            onPress={() => navigate('SignIn')}
          />
        </ListCard>
      )}
    </Section>
  );
}
