import {useTranslation} from 'react-i18next';
import {useStores} from '../storage/useStores.js';
import {Card} from './Card.js';
import {MenuRow} from './MenuRow.js';
import {useSnackbar} from './Snackbar.js';
import {SwipeToDelete} from './SwipeToDelete.js';

/** A stored record of that `kind`, with a menu of its `actions` and Delete. `footer` sits outside what a tap opens. */
export function RecordCard({kind, record, name, onPress, actions = [], footer, children}) {
  const {t} = useTranslation();
  const store = useStores()[kind];
  const showSnackbar = useSnackbar();

  async function remove() {
    if (await store.remove(record.id)) {
      showSnackbar(t('common.deleted', {name}), {onUndo: () => store.put(record)});
    }
  }

  const deleteAction = {label: t('common.delete'), icon: 'delete-outline', onPress: remove};
  return (
    <SwipeToDelete onDelete={remove}>
      <Card flush>
        <MenuRow name={name} actions={[...actions, deleteAction]} onPress={onPress}>
          {children}
        </MenuRow>
        {footer}
      </Card>
    </SwipeToDelete>
  );
}
