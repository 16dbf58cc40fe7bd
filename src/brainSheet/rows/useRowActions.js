import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSnackbar} from '../../components/Snackbar.js';
import {CARD_ROWS} from '../../patients/cardRows.js';
import {useUpdateSlot} from '../../patients/useSlots.js';
import {useStores} from '../../storage/useStores.js';
import {holdsSharedData, insertRow, moveRow, removeRow} from './rows.js';

const EDITORS = {text: 'RowValue', pick: 'RowValue', weight: 'SheetWeight', lab: 'SheetLabs', drip: 'SheetDrips'};

export function useRowActions(slotId, rows) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {slots} = useStores();
  const updateSlot = useUpdateSlot(slotId);
  const showSnackbar = useSnackbar();

  function edit(row) {
    navigation.navigate(EDITORS[row.kind], {slotId, rowKey: row.key});
  }

  function rename(row) {
    navigation.navigate('RowSetup', {slotId, rowKey: row.key});
  }

  function move(row, step) {
    updateSlot((slot) => ({rows: moveRow(slot.rows, row.key, step)}));
  }

  async function remove(row) {
    const before = slots.get(slotId);
    if (holdsSharedData(before, row)) {
      showSnackbar(t('brainSheet.rows.emptyFirst', {label: row.label}));
      return;
    }
    const withoutRow = (slot) => ({rows: removeRow(slot.rows, row.key), values: {...slot.values, [row.key]: ''}});
    const withRow = (slot) => ({
      rows: insertRow(slot.rows, row, rows.indexOf(row)),
      values: {...slot.values, [row.key]: before.values[row.key]},
    });
    if (await updateSlot(withoutRow)) {
      showSnackbar(t('common.removed', {name: row.label}), {onUndo: () => updateSlot(withRow)});
    }
  }

  function actionsFor(row) {
    const isHersToChange = !CARD_ROWS.includes(row.key);
    return [
      {label: t('common.edit'), icon: 'pencil-outline', onPress: () => edit(row)},
      isHersToChange && {label: t('brainSheet.rows.rename'), icon: 'form-textbox', onPress: () => rename(row)},
      row !== rows[0] && {label: t('common.moveUp'), icon: 'arrow-up', onPress: () => move(row, -1)},
      row !== rows.at(-1) && {label: t('common.moveDown'), icon: 'arrow-down', onPress: () => move(row, 1)},
      isHersToChange && {label: t('common.remove'), icon: 'delete-outline', onPress: () => remove(row)},
    ];
  }

  return {edit, actionsFor};
}
