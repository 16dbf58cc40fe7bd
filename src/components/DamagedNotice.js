import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useStores} from '../storage/useStores.js';
import {Notice} from './Notice.js';

/** Says so when a list is missing records that couldn't be read. */
export function DamagedNotice({kind}) {
  const {t} = useTranslation();
  const store = useStores()[kind];
  const count = useStore(store, (state) => state.damagedCount);
  return (
    count > 0 && (
      <Notice
        tone="caution"
        text={t('storage.damaged', {count})}
        action={{label: t('storage.removeDamaged'), onPress: store.removeDamaged}}
      />
    )
  );
}
