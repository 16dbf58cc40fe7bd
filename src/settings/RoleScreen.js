import {useTranslation} from 'react-i18next';
import {Screen} from '../components/Screen.js';
import {Text} from '../components/Text.js';
import {RoleChoice} from '../onboarding/RoleChoice.js';
import {useSaveSettings, useSettings} from '../storage/useSettings.js';

export function RoleScreen() {
  const {t} = useTranslation();
  const settings = useSettings();
  const saveSettings = useSaveSettings();

  return (
    <Screen>
      <Text tone="muted">{t('settings.role.hint')}</Text>
      <RoleChoice value={settings.role} onChange={(role) => saveSettings({role})} />
    </Screen>
  );
}
