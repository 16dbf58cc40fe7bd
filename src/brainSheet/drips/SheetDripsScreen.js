import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card.js';
import {EmptyState} from '../../components/EmptyState.js';
import {IconButton} from '../../components/IconButton.js';
import {Column, Row} from '../../components/Layout.js';
import {ListScreen} from '../../components/ListScreen.js';
import {useSnackbar} from '../../components/Snackbar.js';
import {PatientBanner} from '../../patients/PatientBanner.js';
import {useSlot, useUpdateSlot} from '../../patients/useSlots.js';
import {DripLine} from './DripLines.js';
import {withDrip} from './drips.js';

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
  const updateSlot = useUpdateSlot(slotId);
  const showSnackbar = useSnackbar();

  async function remove(drip, position) {
    if (await updateSlot(({drips}) => ({drips: drips.filter((other) => other.id !== drip.id)}))) {
      const onUndo = () => updateSlot(({drips}) => ({drips: withDrip(drips, drip, position)}));
      showSnackbar(t('common.removed', {name: drip.drugName}), {onUndo});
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
