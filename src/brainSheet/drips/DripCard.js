import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatAmount, formatRate} from '../../../common/formatDose.js';
import {MINUTE_MS} from '../../../common/time.js';
import {ActionMenu} from '../../components/ActionMenu.js';
import {Card} from '../../components/Card.js';
import {dayAndTime} from '../../components/dayAndTime.js';
import {Column, Row} from '../../components/Layout.js';
import {Text} from '../../components/Text.js';
import {useNow} from '../../services/useNow.js';
import {dripChanges} from './dripChanges.js';
import {DripBasis} from './DripLines.js';
import {DripWarnings} from './DripWarnings.js';
import {Titrator} from './Titrator.js';
import {useDripActions} from './useDripActions.js';

function LastSet({drip, slot}) {
  const {t} = useTranslation();
  const now = useNow(MINUTE_MS);
  const last = dripChanges(slot).findLast(({dripId}) => dripId === drip.id);
  return (
    <Text variant="small" tone="muted">
      {last ? t('drips.runningSet', {time: dayAndTime(last.at, now, t)}) : t('drips.running')}
    </Text>
  );
}

/** The large numbers are always what is running. A new dose shows below them until she confirms it. */
export function DripCard({drip, slot}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {stop, erase} = useDripActions(slot);
  const actions = [
    {
      label: t('drips.edit'),
      icon: 'pencil-outline',
      onPress: () => navigate('SheetDrip', {slotId: slot.id, dripId: drip.id}),
    },
    {label: t('drips.stop'), icon: 'stop-circle-outline', onPress: () => stop(drip)},
    {label: t('drips.erase'), icon: 'delete-outline', onPress: () => erase(drip)},
  ];

  return (
    <Card flush>
      <Row gap={0} style={styles.heading}>
        <Column fill gap={0}>
          <Text variant="strong">{drip.drugName}</Text>
          <LastSet drip={drip} slot={slot} />
        </Column>
        <ActionMenu label={t('common.actionsFor', {name: drip.drugName})} actions={actions} />
      </Row>
      <Column style={styles.body}>
        <Column gap={0}>
          <Row wrap spread gap={4}>
            <Text variant="title">{formatAmount(drip.dose, drip.doseUnit)}</Text>
            <Text variant="title">{formatRate(drip.rateMlHr)}</Text>
          </Row>
          <DripBasis drip={drip} slot={slot} />
        </Column>
        <DripWarnings drip={drip} slot={slot} />
        {/* The key drops an unconfirmed dose once the drip itself has changed. */}
        <Titrator key={[drip.drugName, drip.dose, drip.doseUnit, drip.rateMlHr].join()} drip={drip} slot={slot} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {paddingLeft: 16, paddingTop: 8},
  body: {paddingHorizontal: 16, paddingBottom: 12},
});
