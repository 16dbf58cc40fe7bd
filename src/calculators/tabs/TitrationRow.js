import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {formatAmount, formatRate} from '../../../common/formatDose.js';
import {Column, Row} from '../../components/Layout.js';
import {Text} from '../../components/Text.js';
import {WarningBadges} from '../WarningBadges.js';

/** Every other row is shaded, so that her eye doesn't slip from a dose to its neighbor's rate. */
export function TitrationRow({row, doseUnit, isShaded}) {
  const {tones} = useTheme();
  return (
    <Column accessible role="listitem" gap={4} style={[styles.row, isShaded && {backgroundColor: tones.muted.ground}]}>
      <Row wrap spread>
        <Text>{formatAmount(row.dose, doseUnit)}</Text>
        <Text variant="title">{formatRate(row.rateMlPerH)}</Text>
      </Row>
      <WarningBadges cautions={row.cautions} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {borderRadius: 8, paddingHorizontal: 12, paddingVertical: 10},
});
