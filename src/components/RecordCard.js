import {useTranslation} from 'react-i18next';
import {Card} from './Card.js';
import {MenuRow} from './MenuRow.js';
import {SwipeToDelete} from './SwipeToDelete.js';
import {useDeleteWithUndo} from './useDeleteWithUndo.js';

/** A stored record of that `kind`, with a menu of its `actions` and Delete. `footer` sits outside what a tap opens. */
export function RecordCard({kind, record, name, onPress, actions = [], footer, children}) {
  const {t} = useTranslation();
  const deleteWithUndo = useDeleteWithUndo(kind);
  const remove = () => deleteWithUndo(record, name);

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
