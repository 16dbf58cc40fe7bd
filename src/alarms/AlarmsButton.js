import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../components/IconButton.js';

export function AlarmsButton() {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  return <IconButton icon="bell-outline" label={t('alarms.title')} onPress={() => navigate('Alarms')} />;
}
