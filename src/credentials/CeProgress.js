import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {Badge} from '../components/Badge.js';
import {Column, Row} from '../components/Layout.js';
import {Text} from '../components/Text.js';
import {useRecords} from '../storage/useStores.js';
import {currentCycle, cycleProgress} from './ceHours.js';
import {cycleDates, hoursText} from './wording.js';

function HoursBar({label, share}) {
  const {colors} = useTheme();
  const percent = Math.floor(Math.min(1, share) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, {backgroundColor: colors.outlineVariant}]}
    >
      <View style={[styles.bar, {width: `${percent}%`, backgroundColor: colors.primary}]} />
    </View>
  );
}

/** A license's hours since its last renewal against its requirement, then its past cycles. */
export function CeProgress({license}) {
  const {t} = useTranslation();
  const entries = useRecords('ceEntries');
  const cycle = currentCycle(license);
  const required = cycle.ceRequiredHours;
  const {hours, hoursShort} = cycleProgress(cycle, entries);
  const total = hoursText(hours, cycle, t);
  const notes = [
    cycleDates(cycle, t),
    required === null && t('credentials.ce.noRequirement'),
    required === 0 && t('credentials.ce.noneRequired'),
    ...license.pastCycles
      .map((past) => `${cycleDates(past, t)}: ${hoursText(cycleProgress(past, entries).hours, past, t)}`)
      .reverse(),
  ];

  return (
    <Column gap={6} style={styles.progress}>
      <Row wrap>
        <Text variant="strong">{total}</Text>
        {hoursShort > 0 && (
          <Badge tone="caution" icon="alert-outline" label={t('credentials.ce.short', {count: hoursShort})} />
        )}
        {required > 0 && hoursShort === 0 && <Badge tone="good" icon="check" label={t('credentials.ce.met')} />}
      </Row>
      {required > 0 && <HoursBar label={total} share={hours / required} />}
      {notes.filter(Boolean).map((note) => (
        <Text key={note} variant="small" tone="muted">
          {note}
        </Text>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  progress: {marginTop: 8},
  bar: {height: 8, borderRadius: 4},
});
