import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../components/Button.js';
import {Column} from '../components/Layout.js';
import {Screen} from '../components/Screen.js';
import {Text} from '../components/Text.js';
import {Brand} from './Brand.js';
import {RoleChoice} from './RoleChoice.js';

export function WelcomeScreen({navigation}) {
  const {t} = useTranslation();
  const [role, setRole] = useState(null);

  return (
    <Screen
      footer={
        <Button
          label={t('onboarding.continue')}
          disabled={!role}
          onPress={() => navigation.navigate('OnboardingNotice', {role})}
        />
      }
    >
      <Brand caption={t('brand.tagline')} />
      <Column gap={2}>
        <Text role="heading" variant="title">
          {t('onboarding.roleQuestion')}
        </Text>
        <Text variant="small" tone="muted">
          {t('onboarding.roleHint')}
        </Text>
      </Column>
      <RoleChoice value={role} onChange={setRole} />
    </Screen>
  );
}
