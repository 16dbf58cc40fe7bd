import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../components/Button.js';
import {Row} from '../components/Layout.js';
import {Notice} from '../components/Notice.js';
import {Screen} from '../components/Screen.js';

/** What both steps share: their main `action`, the way out, and any problem that isn't about one field. */
export function SignInStep({problem, action, children}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  const footer = (
    <>
      {problem && !problem.field && <Notice tone="caution" text={t(problem.error)} />}
      <Row wrap>
        <Button kind="text" label={t('onboarding.useOffline')} onPress={navigation.goBack} />
        <Button style={styles.action} {...action} />
      </Row>
    </>
  );
  return <Screen footer={footer}>{children}</Screen>;
}

const styles = StyleSheet.create({
  action: {flexGrow: 1},
});
