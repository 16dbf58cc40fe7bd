import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatAmount, formatRate} from '../../../common/formatDose.js';
import {ActionMenu} from '../../components/ActionMenu.js';
import {Card} from '../../components/Card.js';
import {Column, Row} from '../../components/Layout.js';
import {Text} from '../../components/Text.js';
import {useDayAndTime} from '../../components/useDayAndTime.js';
import {lastChangeOf} from '../../toChart/dripChanges.js';
import {DripBasis} from './DripLines.js';
import {DripWarnings} from './DripWarnings.js';
import {Titrator} from './Titrator.js';
import {useDripActions} from './useDripActions.js';

function LastSet({change}) {
  const {t} = useTranslation();
  const dayAndTime = useDayAndTime();
  return (
    <Text variant="small" tone="muted">
      {change ? t('drips.runningSet', {time: dayAndTime(change.at)}) : t('drips.running')}
    </Text>
  );
}

/** The large numbers are always what is running. A new dose shows below them until she confirms it. */
export function DripCard({drip, slot}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {takeBack, stop, erase} = useDripActions(slot);
  const lastChange = lastChangeOf(drip, slot);
  const actions = [
    {
      label: t('drips.edit'),
      icon: 'pencil-outline',
      onPress: () => navigate('SheetDrip', {slotId: slot.id, dripId: drip.id}),
    },
    lastChange?.kind === 'changed' && {
      label: t('drips.takeBack'),
      icon: 'undo',
      onPress: () => takeBack(drip, lastChange),
    },
    {label: t('drips.stop'), icon: 'stop-circle-outline', onPress: () => stop(drip)},
    {label: t('drips.erase'), icon: 'delete-outline', onPress: () => erase(drip)},
  ];

  return (
    <Card flush>
      <Row gap={0} style={styles.heading}>
        <Column fill gap={0}>
          <Text variant="strong">{drip.drugName}</Text>
          <LastSet change={lastChange} />
        </Column>
        <ActionMenu label={t('common.actionsFor', {name: drip.drugName})} actions={actions} />
      </Row>
      <Column style={styles.body}>
        <Column gap={0}>
          <Row wrap spread gap={4} aria-live="polite">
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
