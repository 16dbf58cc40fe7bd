import {useTranslation} from 'react-i18next';
import {keepUnitsAttached} from '../../../common/formatDose.js';
import {MINUTE_MS} from '../../../common/time.js';
import {Button} from '../../components/Button.js';
import {dayAndTime} from '../../components/dayAndTime.js';
import {EmptyState} from '../../components/EmptyState.js';
import {Column} from '../../components/Layout.js';
import {ListScreen} from '../../components/ListScreen.js';
import {Section} from '../../components/Section.js';
import {Text} from '../../components/Text.js';
import {UnitNumbersNotice} from '../../components/UnitNumbersNotice.js';
import {PatientBanner} from '../../patients/PatientBanner.js';
import {useSlot} from '../../patients/useSlots.js';
import {useNow} from '../../services/useNow.js';
import {describeDripChange, dripChanges} from '../../toChart/dripChanges.js';
import {DripCards} from './DripCards.js';

function ChangeLine({change, now}) {
  const {t} = useTranslation();
  return (
    <Column gap={0}>
      <Text variant="label" tone="muted">
        {dayAndTime(change.at, now, t)}
      </Text>
      <Text>{keepUnitsAttached(describeDripChange(change, t))}</Text>
    </Column>
  );
}

export function SheetDripsScreen({route, navigation}) {
  const {t} = useTranslation();
  const {slotId} = route.params;
  const slot = useSlot(slotId);
  const now = useNow(MINUTE_MS);
  const newestFirst = [...dripChanges(slot)].reverse();

  return (
    <ListScreen
      header={<PatientBanner slot={slot} />}
      // Clipping on Android would take the focus from a field in the header.
      removeClippedSubviews={false}
      ListHeaderComponent={
        <Column gap={16}>
          <UnitNumbersNotice />
          {slot.drips.length > 0 ? (
            <DripCards slot={slot} />
          ) : (
            <EmptyState icon="iv-bag" title={t('drips.empty.title')} text={t('drips.empty.text')} />
          )}
          {newestFirst.length > 0 && <Section title={t('drips.changes.title')} />}
        </Column>
      }
      data={newestFirst}
      renderItem={({item}) => <ChangeLine change={item} now={now} />}
      // A floating button would lie over a drip's Confirm.
      footer={
        <Button
          kind="outlined"
          icon="plus"
          label={t('drips.add')}
          onPress={() => navigation.navigate('SheetDrip', {slotId})}
        />
      }
    />
  );
}
