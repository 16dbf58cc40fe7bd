import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Card} from '../../components/Card.js';
import {Column, Row} from '../../components/Layout.js';
import {Text} from '../../components/Text.js';

const INTERVALS = {pr: 'prMs', qrs: 'qrsMs', qt: 'qtMs', qtc: 'qtcMs'};
const CELL_WIDTH = 76;

function Measurement({name, value, unit}) {
  const {t} = useTranslation();
  const minWidth = CELL_WIDTH * useWindowDimensions().fontScale;
  const label = t(`rhythm.measures.${name}`);
  const isMeasured = value !== null;
  const shown = isMeasured ? `${value} ${t(`rhythm.units.${unit}`)}` : t('rhythm.result.notMeasured');
  return (
    <Column accessible role="group" aria-label={`${label}: ${shown}`} gap={0} style={[styles.cell, {minWidth}]}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Text variant={isMeasured ? 'title' : 'small'}>{shown}</Text>
    </Column>
  );
}

export function Measurements({record}) {
  return (
    <Card>
      <Row wrap gap={12} style={styles.cells}>
        <Measurement name={record.rateEntered ? 'rateEntered' : 'rate'} value={record.rateBpm} unit="bpm" />
        {Object.entries(INTERVALS).map(([name, field]) => (
          <Measurement key={name} name={name} value={record[field]} unit="ms" />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  cells: {alignItems: 'flex-start'},
  cell: {maxWidth: '100%'},
});
