import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../components/Button.js';
import {CheckRow} from '../components/CheckRow.js';
import {Notice} from '../components/Notice.js';
import {Screen} from '../components/Screen.js';
import {EducationalNotice} from './EducationalNotice.js';
import {useFinishOnboarding} from './useOnboarding.js';

export function NoticeScreen({navigation, route}) {
  const {t} = useTranslation();
  const finishOnboarding = useFinishOnboarding();
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  async function startOffline() {
    if (await finishOnboarding(route.params.role)) {
      navigation.reset({index: 0, routes: [{name: 'Home'}]});
    }
  }

  return (
    <Screen
      footer={
        <>
          <CheckRow label={t('onboarding.acknowledge')} checked={isAcknowledged} onChange={setIsAcknowledged} />
          <Button label={t('onboarding.useOffline')} disabled={!isAcknowledged} onPress={startOffline} />
        </>
      }
    >
      <EducationalNotice />
      <Notice tone="action" icon="shield-lock-outline" text={t('onboarding.offlineHint')} />
    </Screen>
  );
}
