import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';

export function Loading() {
  const {t} = useTranslation();
  return <ActivityIndicator size="large" aria-label={t('common.loading')} style={styles.centred} />;
}

const styles = StyleSheet.create({
  centred: {flexGrow: 1, padding: 24},
});
