import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../components/Button.js';

export function AlarmsButton() {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  return <Button kind="text" icon="bell-outline" label={t('alarms.title')} onPress={() => navigate('Alarms')} />;
}
