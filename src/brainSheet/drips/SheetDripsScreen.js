import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card.js';
import {EmptyState} from '../../components/EmptyState.js';
import {IconButton} from '../../components/IconButton.js';
import {Column, Row} from '../../components/Layout.js';
import {ListScreen} from '../../components/ListScreen.js';
import {MessageScreen} from '../../components/MessageScreen.js';
import {useSnackbar} from '../../components/Snackbar.js';
import {PatientBanner} from '../../patients/PatientBanner.js';
import {useSlot} from '../../patients/useSlots.js';
import {useStores} from '../../storage/useStores.js';
import {DripLine} from './DripLines.js';
import {withDrip, withoutDrip} from './drips.js';

function DripCard({drip, slot, onEdit, onRemove}) {
  const {t} = useTranslation();
  return (
    <Card>
      <Row gap={0}>
        <Column fill>
          <DripLine drip={drip} slot={slot} />
        </Column>
        <IconButton icon="pencil-outline" label={t('drips.edit', {drug: drip.drugName})} onPress={onEdit} />
        <IconButton icon="delete-outline" label={t('drips.remove', {drug: drip.drugName})} onPress={onRemove} />
      </Row>
    </Card>
  );
}

export function SheetDripsScreen({route, navigation}) {
  const {t} = useTranslation();
  const {slotId} = route.params;
  const slot = useSlot(slotId);
  const {slots} = useStores();
  const showSnackbar = useSnackbar();
  if (!slot) {
    return <MessageScreen icon="bed-empty" text={t('drips.patientGone')} />;
  }

  async function remove(drip, position) {
    if (await slots.update(slotId, (current) => withoutDrip(current, drip.id))) {
      const onUndo = () => slots.update(slotId, (current) => withDrip(current, drip, position));
      showSnackbar(t('drips.removed', {drug: drip.drugName}), {onUndo});
    }
  }

  return (
    <ListScreen
      header={<PatientBanner slot={slot} />}
      data={slot.drips}
      renderItem={({item, index}) => (
        <DripCard
          drip={item}
          slot={slot}
          onEdit={() => navigation.navigate('SheetDrip', {slotId, dripId: item.id})}
          onRemove={() => remove(item, index)}
        />
      )}
      ListEmptyComponent={<EmptyState icon="iv-bag" title={t('drips.empty.title')} text={t('drips.empty.text')} />}
      add={{label: t('drips.add'), onPress: () => navigation.navigate('SheetDrip', {slotId})}}
    />
  );
}
