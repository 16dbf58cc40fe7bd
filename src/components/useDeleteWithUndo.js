import {useTranslation} from 'react-i18next';
import {useStores} from '../storage/useStores.js';
import {useSnackbar} from './Snackbar.js';

/** Gives a function that deletes a stored record of that kind, offers Undo, and resolves to whether it was deleted. */
export function useDeleteWithUndo(kind) {
  const {t} = useTranslation();
  const store = useStores()[kind];
  const showSnackbar = useSnackbar();

  return async function deleteWithUndo(record, name) {
    const isDeleted = await store.remove(record.id);
    if (isDeleted) {
      showSnackbar(t('common.deleted', {name}), {onUndo: () => store.put(record)});
    }
    return isDeleted;
  };
}
