import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useOnForeground} from '../services/useOnForeground.js';
import {useServices} from '../services/useServices.js';
import {useStores} from '../storage/useStores.js';
import {keepAlarms} from './keepAlarms.js';
import {OpenAppAlarms} from './OpenAppAlarms.js';
import {usePlaySounds} from './sounds.js';
import {useAlarmStatus} from './useAlarmStatus.js';

function refreshAlarms() {
  useAlarmStatus.getState().refresh();
}

/** Sets the alarms at launch, on return to the app and after each edit, and opens what a tapped one is for. */
export function AlarmKeeper() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const stores = useStores();
  const hasAlarms = useAlarmStatus(({alarms}) => alarms.length > 0);
  usePlaySounds();

  useEffect(() => {
    const {refresh, stop} = keepAlarms({stores, services, t, onStatus: useAlarmStatus.setState});
    useAlarmStatus.setState({...useAlarmStatus.getInitialState(), refresh});
    return stop;
  }, [stores, services, t]);
  useOnForeground(refreshAlarms);

  useEffect(() => {
    return services.notifications.onTap(({screen, params}) => {
      navigation.navigate(screen, params);
      refreshAlarms();
    });
  }, [services, navigation]);

  return hasAlarms && <OpenAppAlarms />;
}
