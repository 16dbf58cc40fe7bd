import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useEntitlement} from '../../billing/useAccess.js';
import {Column} from '../../components/Layout.js';
import {Text} from '../../components/Text.js';
import {Touchable} from '../../components/Touchable.js';
import {useDayAndTime} from '../../components/useDayAndTime.js';
import {flagLook} from '../../labs/flagLook.js';
import {formatNamedResult} from '../../labs/formatLab.js';
import {isSheet} from '../../patients/isSheet.js';
import {patientLabel} from '../../patients/patientLabel.js';
import {useSelection} from '../../storage/useStores.js';

function lookOf({kind, isDue, dose, line}, t) {
  switch (kind) {
    case 'critical':
      return {...flagLook(line.flag, line.analyte, t), what: formatNamedResult(line.analyte, line.lab)};
    case 'overdue':
      return {what: dose.drugName, label: t('medTimer.states.overdue'), tone: 'caution'};
    case 'reassess':
      return {
        what: t('home.glance.after', {name: dose.drugName}),
        label: isDue ? t('medTimer.reassess.due') : t('home.glance.reassess'),
        tone: isDue ? 'caution' : 'plain',
      };
    default:
      return {
        what: dose.drugName,
        label: isDue ? t('home.glance.dueNow') : t('home.glance.dueNext'),
        tone: isDue ? 'action' : 'plain',
      };
  }
}

/** One item, a tap from its patient's sheet, or from the Med Timer if they have none. */
export const GlanceRow = memo(function GlanceRow(item) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const dayAndTime = useDayAndTime();
  const entitlement = useEntitlement();
  const {slotId, dose} = item;
  const {who, hasSheet} = useSelection('slots', ({[slotId]: slot}) => ({
    who: slot ? patientLabel(slot, t) : t('patient.none'),
    hasSheet: Boolean(slot) && isSheet(slot, entitlement),
  }));
  const {what, label, tone} = lookOf(item, t);

  function open() {
    if (hasSheet) {
      navigate('Sheet', {slotId, doseId: dose?.id});
    } else {
      navigate('MedTimer', {filterBy: slotId});
    }
  }

  return (
    <Touchable onPress={open} style={styles.row}>
      <Column gap={0} style={styles.what}>
        <Text variant="strong" tone={tone === 'critical' ? tone : 'plain'}>
          {what}
        </Text>
        <Text variant="small" tone="muted">
          {who}
        </Text>
      </Column>
      <Column gap={0} style={styles.when}>
        <Text variant="label" tone={tone}>
          {label}
        </Text>
        {item.line?.isByUnitsLimit && (
          <Text variant="small" tone="muted">
            {t('labs.limits.unitsLimit')}
          </Text>
        )}
        <Text variant="small" tone="muted">
          {dayAndTime(item.at)}
        </Text>
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, paddingHorizontal: 16, paddingVertical: 8},
  what: {flexGrow: 1, flexBasis: 130},
  when: {maxWidth: '100%', marginLeft: 'auto', alignItems: 'flex-end', paddingTop: 2},
});
