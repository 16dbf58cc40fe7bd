import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../components/Button.js';
import {Card} from '../components/Card.js';
import {Row} from '../components/Layout.js';
import {Text} from '../components/Text.js';
import {useCopy} from '../components/useCopy.js';
import {isRunning} from './code.js';
import {logLines, logText} from './logLines.js';

/** While the code runs the newest entry leads, next to Undo. */
export function LogCard({code}) {
  const {t} = useTranslation();
  const rows = logLines(code, t).map(({time, elapsed, text}, index) => (
    <Row key={index} wrap gap={12} accessible>
      <Text style={styles.time}>{time}</Text>
      <Text variant="strong" style={styles.entry}>
        {text}
      </Text>
      <Text variant="small" tone="muted" style={styles.time}>
        {elapsed}
      </Text>
    </Row>
  ));
  return <Card>{isRunning(code) ? rows.toReversed() : rows}</Card>;
}

export function CopyLogButton({code, kind}) {
  const {t} = useTranslation();
  const copy = useCopy();
  return (
    <Button kind={kind} icon="content-copy" label={t('codeCards.log.copy')} onPress={() => copy(logText(code, t))} />
  );
}

const styles = StyleSheet.create({
  time: {fontVariant: ['tabular-nums']},
  entry: {flexGrow: 1, flexBasis: 110},
});
