import {useTranslation} from 'react-i18next';
import {Button} from '../components/Button.js';
import {Screen} from '../components/Screen.js';

export function SignInScreen({navigation}) {
  const {t} = useTranslation();
  return <Screen footer={<Button kind="text" label={t('onboarding.useOffline')} onPress={navigation.goBack} />} />;
}
