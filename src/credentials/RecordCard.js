import {useTranslation} from 'react-i18next';
import {Card} from '../components/Card.js';
import {MenuRow} from '../components/MenuRow.js';
import {useSnackbar} from '../components/Snackbar.js';
import {SwipeToDelete} from '../components/SwipeToDelete.js';
import {useStores} from '../storage/useStores.js';

/** A card for a stored record of that `kind`, with Edit and Delete. `footer` sits outside what a tap opens. */
export function RecordCard({kind, record, name, onEdit, footer, children}) {
  const {t} = useTranslation();
  const store = useStores()[kind];
  const showSnackbar = useSnackbar();

  async function remove() {
    if (await store.remove(record.id)) {
      showSnackbar(t('common.deleted', {name}), {onUndo: () => store.put(record)});
    }
  }

  const actions = [
    {label: t('common.edit'), icon: 'pencil-outline', onPress: onEdit},
    {label: t('common.delete'), icon: 'delete-outline', onPress: remove},
  ];
  return (
    <SwipeToDelete onDelete={remove}>
      <Card flush>
        <MenuRow name={name} actions={actions} onPress={onEdit}>
          {children}
        </MenuRow>
        {footer}
      </Card>
    </SwipeToDelete>
  );
}
