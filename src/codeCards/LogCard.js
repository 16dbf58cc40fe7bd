import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Button} from '../components/Button.js';
import {Card} from '../components/Card.js';
import {Row} from '../components/Layout.js';
import {Text} from '../components/Text.js';
import {useCopy} from '../components/useCopy.js';
import {isRunning} from './code.js';
import {logLines, logText} from './logLines.js';

const ENTRY_WIDTH = 110;

// Each tap in a code redraws the card, and must not wait for a long log.
const LogLine = memo(function LogLine({time, elapsed, text}) {
  const flexBasis = ENTRY_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row wrap gap={0} accessible>
      <Text variant="strong" style={[styles.entry, {flexBasis}]}>
        {text}
      </Text>
      <Row wrap gap={12} style={styles.times}>
        <Text variant="small" tone="muted" style={styles.time}>
          {elapsed}
        </Text>
        <Text style={styles.time}>{time}</Text>
      </Row>
    </Row>
  );
});

/** While the code runs the newest entry leads, next to Undo. */
export function LogCard({code}) {
  const {t} = useTranslation();
  const rows = logLines(code, t).map((line, index) => <LogLine key={index} {...line} />);
  return <Card style={styles.card}>{isRunning(code) ? rows.toReversed() : rows}</Card>;
}

export function CopyLogButton({code, kind}) {
  const {t} = useTranslation();
  const copy = useCopy();
  return (
    <Button kind={kind} icon="content-copy" label={t('codeCards.log.copy')} onPress={() => copy(logText(code, t))} />
  );
}

const styles = StyleSheet.create({
  card: {gap: 14},
  time: {fontVariant: ['tabular-nums']},
  entry: {flexGrow: 1},
  times: {maxWidth: '100%'},
});
