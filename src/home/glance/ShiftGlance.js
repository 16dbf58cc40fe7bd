import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {hasSameLabs} from '../../brainSheet/labs/labHistory.js';
import {ListCard} from '../../components/ListCard.js';
import {ListRow} from '../../components/ListRow.js';
import {Section} from '../../components/Section.js';
import {Text} from '../../components/Text.js';
import {UnitNumbersNotice} from '../../components/UnitNumbersNotice.js';
import {useSlots} from '../../patients/useSlots.js';
import {useStores} from '../../storage/useStores.js';
import {fitOnHome} from './glance.js';
import {GlanceRow} from './GlanceRow.js';
import {useGlance} from './useGlance.js';

function NothingDue() {
  const {t} = useTranslation();
  // Doses that haven't been read must not look like no doses.
  const areDosesRead = useStore(useStores().doses, ({status}) => status === 'ready');
  return areDosesRead && <Text tone="muted">{t('home.glance.nothing')}</Text>;
}

function Items({slots}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const items = useGlance(slots);
  const {shown, left} = fitOnHome(items);

  if (items.length === 0) {
    return <NothingDue />;
  }
  return (
    <ListCard>
      {shown.map((item) => (
        <GlanceRow key={item.id} {...item} />
      ))}
      {left.length > 0 && (
        <ListRow
          title={t('home.glance.more', {count: items.length - shown.length})}
          detail={left.map(({kind, count}) => t(`home.glance.left.${kind}`, {count})).join(' · ')}
          onPress={() => navigate('Glance')}
        />
      )}
    </ListCard>
  );
}

// Home stays mounted under a sheet, and mustn't flag every lab again for each key that she types there.
function haveSameLabs({slots: before}, {slots: after}) {
  return before.length === after.length && before.every((slot, place) => hasSameLabs(slot, after[place]));
}

const SteadyItems = memo(Items, haveSameLabs);

export function ShiftGlance() {
  const {t} = useTranslation();
  return (
    <Section title={t('home.glance.title')}>
      <UnitNumbersNotice />
      <SteadyItems slots={useSlots()} />
    </Section>
  );
}
