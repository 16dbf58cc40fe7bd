import {useTranslation} from 'react-i18next';
import {ActionBar} from '../components/ActionBar.js';
import {EmptyState} from '../components/EmptyState.js';
import {ListScreen} from '../components/ListScreen.js';
import {Section} from '../components/Section.js';
import {useSnackbar} from '../components/Snackbar.js';
import {PatientBanner} from '../patients/PatientBanner.js';
import {useSlot, useUpdateSlot} from '../patients/useSlots.js';
import {useServices} from '../services/useServices.js';
import {ChartItemCard} from './ChartItemCard.js';
import {factsForNote, uncharted} from './chartItems.js';
import {useChartItems} from './useChartItems.js';

export function ToChartScreen({navigation: {navigate}, route}) {
  const {t} = useTranslation();
  const {clock} = useServices();
  const showSnackbar = useSnackbar();
  const {slotId} = route.params;
  const slot = useSlot(slotId);
  const updateSlot = useUpdateSlot(slotId);
  const items = useChartItems(slot);
  const left = uncharted(items);
  const disabled = left.length === 0;

  function writeNote() {
    navigate('Note', {templateId: 'progress', fields: {events: factsForNote(left, clock.now(), t)}});
  }

  async function checkAll() {
    if (await updateSlot(() => ({charted: items.map(({id}) => id)}))) {
      showSnackbar(t('toChart.checkedAll'), {onUndo: () => updateSlot(() => ({charted: slot.charted}))});
    }
  }

  const actions = [
    {icon: 'note-plus-outline', label: t('toChart.note.title'), onPress: () => navigate('QuickNote', {slotId})},
    {icon: 'note-text-outline', label: t('toChart.writeNote'), disabled, onPress: writeNote},
    {icon: 'check-all', label: t('toChart.checkAll'), disabled, onPress: checkAll},
  ];

  return (
    <ListScreen
      header={<PatientBanner slot={slot} />}
      footer={<ActionBar actions={actions} />}
      gap={8}
      data={items}
      renderItem={({item}) => <ChartItemCard slotId={slotId} item={item} />}
      ListHeaderComponent={items.length > 0 && <Section title={t('toChart.left', {count: left.length})} />}
      ListEmptyComponent={<EmptyState icon="format-list-checks" text={t('toChart.empty')} />}
    />
  );
}
