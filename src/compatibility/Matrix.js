import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {Badge} from '../components/Badge.js';
import {Icon} from '../components/Icon.js';
import {Column, Row} from '../components/Layout.js';
import {Text} from '../components/Text.js';
import {TOUCH_TARGET, Touchable} from '../components/Touchable.js';
import {conditionsText, LIMIT_ICON, pairName, VERDICT_LOOKS, verdictName} from './wording.js';

// Five cells, their gaps and the row's number just fit a 320-wide screen.
const GAP = 4;
const NUMBER_WIDTH = 24;

function Cell({finding, onPress}) {
  const {t} = useTranslation();
  const {tones} = useTheme();
  const {tone, icon} = VERDICT_LOOKS[finding.result];
  const ground =
    finding.result === 'ND' ? [styles.untested, {borderColor: tones[tone].ink}] : {backgroundColor: tones[tone].ground};
  return (
    <Touchable
      aria-label={t('compatibility.cell', {pair: pairName(finding, t), verdict: verdictName(finding, t)})}
      accessibilityHint={conditionsText(finding, t)}
      onPress={onPress}
      style={[styles.cell, ground]}
    >
      <Icon name={icon} tone={tone} />
      {finding.limits.length > 0 && <Icon name={LIMIT_ICON} size={14} tone={tone} />}
    </Touchable>
  );
}

function MatrixRow({heading, columns, drawCell}) {
  return (
    <Row gap={GAP}>
      <Text variant="strong" align="center" style={styles.number}>
        {heading}
      </Text>
      {columns.map((drip, column) => (
        <View key={column} style={styles.column}>
          {drawCell(drip, column)}
        </View>
      ))}
    </Row>
  );
}

/** Every pair once. Rows and columns carry the drugs' numbers, since a shortened drug name is easily misread. */
export function Matrix({drips, findings, onOpen}) {
  const {t} = useTranslation();
  const columns = drips.slice(0, -1);

  function drawHeading(_drip, column) {
    return (
      <Text variant="strong" align="center">
        {column + 1}
      </Text>
    );
  }

  function drawPair(first, second) {
    const finding = findings.find((pair) => pair.drips[0] === first && pair.drips[1] === second);
    return finding && <Cell finding={finding} onPress={() => onOpen(finding)} />;
  }

  return (
    <Column gap={12}>
      <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.grid}>
        <MatrixRow columns={columns} drawCell={drawHeading} />
        {drips.slice(1).map((second, row) => (
          <MatrixRow key={row} heading={row + 2} columns={columns} drawCell={(first) => drawPair(first, second)} />
        ))}
      </ScrollView>
      <Row wrap gap={6}>
        {Object.entries(VERDICT_LOOKS).map(([result, look]) => (
          <Badge key={result} {...look} label={verdictName({result}, t)} />
        ))}
        <Badge icon={LIMIT_ICON} label={t('compatibility.limited')} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: {flexGrow: 1, flexDirection: 'column', gap: GAP},
  number: {minWidth: NUMBER_WIDTH},
  column: {flexGrow: 1, width: TOUCH_TARGET, maxWidth: 2 * TOUCH_TARGET},
  cell: {flexDirection: 'row', alignItems: 'center', borderRadius: 12},
  untested: {borderWidth: 1, borderStyle: 'dashed'},
});
