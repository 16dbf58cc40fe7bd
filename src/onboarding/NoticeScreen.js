import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../components/Button.js';
import {CheckRow} from '../components/CheckRow.js';
import {Row} from '../components/Layout.js';
import {Notice} from '../components/Notice.js';
import {Screen} from '../components/Screen.js';
import {EducationalNotice} from './EducationalNotice.js';
import {useFinishOnboarding} from './useOnboarding.js';

export function NoticeScreen({navigation, route}) {
  const {t} = useTranslation();
  const finishOnboarding = useFinishOnboarding();
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  // Sign-in opens over Home, so however she leaves it, she is in.
  async function start(...screens) {
    if (await finishOnboarding(route.params.role)) {
      navigation.reset({index: screens.length - 1, routes: screens.map((name) => ({name}))});
    }
  }

  return (
    <Screen
      footer={
        <>
          <CheckRow label={t('onboarding.acknowledge')} checked={isAcknowledged} onChange={setIsAcknowledged} />
          <Row wrap>
            <Button
              kind="outlined"
              label={t('onboarding.useOffline')}
              disabled={!isAcknowledged}
              onPress={() => start('Home')}
              style={styles.choice}
            />
            <Button
              label={t('signIn.title')}
              disabled={!isAcknowledged}
              onPress={() => start('Home', 'SignIn')}
              style={styles.choice}
            />
          </Row>
        </>
      }
    >
      <EducationalNotice />
      <Notice tone="action" icon="shield-lock-outline" text={t('onboarding.offlineHint')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  choice: {flexGrow: 1},
});
