import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Button} from '../components/Button.js';
import {CheckRow} from '../components/CheckRow.js';
import {Row} from '../components/Layout.js';
import {Notice} from '../components/Notice.js';
import {Screen} from '../components/Screen.js';
import {EducationalNotice} from './EducationalNotice.js';
import {useFinishOnboarding} from './useOnboarding.js';

// From this size, pinned choices would cover the notice that they are about.
const LARGE_TEXT_SCALE = 1.5;

export function NoticeScreen({navigation, route}) {
  const {t} = useTranslation();
  const finishOnboarding = useFinishOnboarding();
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const isPinned = useWindowDimensions().fontScale < LARGE_TEXT_SCALE;

  // Sign-in opens over Home, so however she leaves it, she is in.
  async function start(...screens) {
    if (await finishOnboarding(route.params.role)) {
      navigation.reset({index: screens.length - 1, routes: screens.map((name) => ({name}))});
    }
  }

  const choices = (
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
  );

  return (
    <Screen footer={isPinned && choices}>
      <EducationalNotice />
      <Notice tone="action" icon="shield-lock-outline" text={t('onboarding.offlineHint')} />
      {!isPinned && choices}
    </Screen>
  );
}

const styles = StyleSheet.create({
  choice: {flexGrow: 1},
});
