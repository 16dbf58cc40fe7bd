import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useStores} from '../storage/useStores.js';
import {Notice} from './Notice.js';

/** Says so when Penlight's numbers are standing in for her unit's, because hers couldn't be read. */
export function UnitNumbersNotice() {
  const {t} = useTranslation();
  const {unitNumbers} = useStores();
  const {status, damagedCount} = useStore(unitNumbers);
  if (status === 'loading' || (status === 'ready' && damagedCount === 0)) {
    return null;
  }
  return (
    <Notice
      tone="caution"
      title={t('unitNumbers.unread.title')}
      text={t(`unitNumbers.unread.${status === 'ready' ? 'damaged' : status}`)}
      action={status === 'unreadable' && {label: t('common.retry'), onPress: unitNumbers.load}}
    />
  );
}
