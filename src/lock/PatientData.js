import {useTranslation} from 'react-i18next';
import {Card} from '../components/Card.js';
import {ListRow} from '../components/ListRow.js';
import {useLock} from './useLock.js';

/** Holds the part of an open screen that shows patients. While locked, it offers to unlock instead. */
export function PatientData({children}) {
  const {t} = useTranslation();
  const {isLocked, unlock} = useLock();

  if (!isLocked) {
    return children;
  }
  return (
    <Card flush>
      <ListRow icon="lock-outline" title={t('lock.locked')} detail={t('lock.tapToUnlock')} onPress={unlock} />
    </Card>
  );
}
