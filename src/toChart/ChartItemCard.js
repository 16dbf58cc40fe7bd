import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {keepUnitsAttached} from '../../common/formatDose.js';
import {toggleItem} from '../../common/lists.js';
import {ActionMenu} from '../components/ActionMenu.js';
import {Card} from '../components/Card.js';
import {CheckRow} from '../components/CheckRow.js';
import {Row} from '../components/Layout.js';
import {useSnackbar} from '../components/Snackbar.js';
import {useDayAndTime} from '../components/useDayAndTime.js';
import {withWhoseLimit} from '../labs/flagLook.js';
import {useUpdateSlot} from '../patients/useSlots.js';
import {useStores} from '../storage/useStores.js';
import {describeEvent} from './describeEvent.js';
import {withQuickNote} from './quickNotes.js';

function NoteMenu({slotId, note, label}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const updateSlot = useUpdateSlot(slotId);
  const showSnackbar = useSnackbar();
  const save = (text) => updateSlot((slot) => withQuickNote(slot, {...note, text}));

  async function deleteNote() {
    if (await save('')) {
      showSnackbar(t('toChart.note.deleted'), {onUndo: () => save(note.text)});
    }
  }

  const actions = [
    {label: t('common.edit'), icon: 'pencil-outline', onPress: () => navigate('QuickNote', {slotId, noteId: note.id})},
    {label: t('common.delete'), icon: 'delete-outline', onPress: deleteNote},
  ];
  return <ActionMenu label={label} actions={actions} />;
}

/** A deleted dose has no card left on which to take back a mistake. */
function DeletedDoseMenu({dose, label}) {
  const {t} = useTranslation();
  const {doses} = useStores();
  const showSnackbar = useSnackbar();

  async function forget() {
    if (await doses.remove(dose.id)) {
      showSnackbar(t('common.removed', {name: dose.drugName}), {onUndo: () => doses.put(dose)});
    }
  }

  const actions = [{label: t('toChart.forgetDose'), icon: 'delete-outline', onPress: forget}];
  return <ActionMenu label={label} actions={actions} />;
}

export function ChartItemCard({slotId, item}) {
  const {t} = useTranslation();
  const dayAndTime = useDayAndTime();
  const updateSlot = useUpdateSlot(slotId);
  const text = describeEvent(item, t);
  const menuLabel = t('common.actionsFor', {name: text});
  const openTone = item.kind === 'lab' ? 'critical' : 'plain';

  return (
    <Card flush tone={item.isCharted ? 'muted' : openTone}>
      <Row gap={0}>
        <CheckRow
          label={keepUnitsAttached(text)}
          detail={withWhoseLimit(dayAndTime(item.at), item, t)}
          checked={item.isCharted}
          onChange={() => updateSlot(({charted = []}) => ({charted: toggleItem(charted, item.id)}))}
          style={styles.check}
        />
        {item.note && <NoteMenu slotId={slotId} note={item.note} label={menuLabel} />}
        {item.dose?.isDeleted && <DeletedDoseMenu dose={item.dose} label={menuLabel} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  check: {flex: 1, paddingHorizontal: 16},
});
