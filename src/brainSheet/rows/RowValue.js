import {useTranslation} from 'react-i18next';
import {formatWeight} from '../../../common/formatDose.js';
import {Text} from '../../components/Text.js';
import {valueTone} from '../../patients/cardRows.js';
import {useSlot} from '../../patients/useSlots.js';
import {useSelection} from '../../storage/useStores.js';
import {LabLines} from '../labs/LabLines.js';

function NotEntered() {
  const {t} = useTranslation();
  return <Text tone="muted">{t('common.notEntered')}</Text>;
}

function WrittenValue({slotId, row}) {
  const value = useSelection('slots', (slots) => slots[slotId]?.values[row.key]);
  if (!value) {
    return <NotEntered />;
  }
  return (
    <Text variant="strong" tone={valueTone(row.key, value)}>
      {value}
    </Text>
  );
}

function Weight({slotId}) {
  const {weightKg} = useSlot(slotId);
  return weightKg === null ? <NotEntered /> : <Text variant="strong">{formatWeight(weightKg)}</Text>;
}

function Labs({slotId}) {
  const slot = useSlot(slotId);
  return slot.labs.length === 0 ? <NotEntered /> : <LabLines slot={slot} />;
}

// Their live cards are at the top of the sheet.
function Drips({slotId}) {
  const {t} = useTranslation();
  const count = useSlot(slotId).drips.length;
  return count === 0 ? <NotEntered /> : <Text variant="strong">{t('brainSheet.dripCount', {count})}</Text>;
}

const VALUES = {text: WrittenValue, pick: WrittenValue, weight: Weight, lab: Labs, drip: Drips};

export function RowValue({slotId, row}) {
  const Value = VALUES[row.kind];
  return <Value slotId={slotId} row={row} />;
}
