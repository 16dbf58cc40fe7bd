import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../components/Button.js';
import {Row} from '../components/Layout.js';

export function LegalLinks() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Row wrap gap={0} style={styles.centred}>
      <Button kind="text" label={t('legal.terms.title')} onPress={() => navigation.navigate('Terms')} />
      <Button kind="text" label={t('legal.privacy.title')} onPress={() => navigation.navigate('Privacy')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  centred: {justifyContent: 'center'},
});
