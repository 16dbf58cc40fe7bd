import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Badge} from '../components/Badge.js';
import {Card} from '../components/Card.js';
import {Icon} from '../components/Icon.js';
import {Column, Row} from '../components/Layout.js';
import {Text} from '../components/Text.js';
import {formatRange} from '../labs/formatLab.js';
import {limitsFor} from '../labs/limits.js';
import {useRecord} from '../storage/useStores.js';
import {PillDrawing} from './PillDrawing.js';
import {describeLook} from './pillLooks.js';
import {useLab} from './useLab.js';
import {useOpenEntry} from './useOpenEntry.js';

function LabAnswer({entry}) {
  const {t} = useTranslation();
  const {analyte, unit, patient} = useLab(entry);
  const {range} = limitsFor(analyte, patient);
  return (
    <Text>
      {range ? t('library.lab.adult', {range: formatRange(analyte, range, unit, t)}) : t('labs.flag.noRange')}
    </Text>
  );
}

function Answer({entry}) {
  const {t} = useTranslation();
  const aside = entry.kind === 'pill' ? describeLook(entry, t) : entry.code && entry.body;
  return (
    <>
      <Text>{entry.code ? entry.key : entry.body}</Text>
      {Boolean(aside) && (
        <Text variant="small" tone="muted">
          {aside}
        </Text>
      )}
      {entry.doNotUse && (
        <Row>
          <Badge tone="caution" icon="alert-outline" label={t('library.abbr.badge', {instead: entry.writeInstead})} />
        </Row>
      )}
    </>
  );
}

/** A result holds its whole answer, so most searches need no tap. */
export const EntryCard = memo(function EntryCard({entry}) {
  const {t} = useTranslation();
  const openEntry = useOpenEntry();
  const star = useRecord('stars', entry.id);

  return (
    <Card onPress={() => openEntry(entry)}>
      <Column gap={2}>
        <Row spread gap={0} style={styles.top}>
          <Row style={styles.name}>
            {entry.kind === 'pill' && <PillDrawing pill={entry} width={48} />}
            <Text variant="title" style={styles.shrinks}>
              {entry.code ?? entry.key}
            </Text>
            {star && <Icon name="star" size={18} tone="action" label={t('library.starred')} />}
          </Row>
          <Text variant="small" tone="muted">
            {t(`library.kinds.${entry.kind}.tag`)}
          </Text>
        </Row>
        {entry.analyteId ? <LabAnswer entry={entry} /> : <Answer entry={entry} />}
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  // The tag moves above a long name, so that a code or an imprint is never split to make room for it.
  top: {flexWrap: 'wrap-reverse'},
  name: {maxWidth: '100%', paddingRight: 8},
  shrinks: {flexShrink: 1},
});
