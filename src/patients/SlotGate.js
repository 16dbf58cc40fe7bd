import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {MessageScreen} from '../components/MessageScreen.js';
import {useSelection} from '../storage/useStores.js';

/** Shows a screen about one patient only while that slot exists. */
export function SlotGate({slotId, children}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isGone = useSelection('slots', (slots) => Boolean(slotId) && !slots[slotId]);

  if (isGone) {
    const action = {label: t('common.goBack'), onPress: navigation.goBack};
    return <MessageScreen icon="bed-empty" text={t('patient.gone')} action={action} />;
  }
  return children;
}
