import {useTranslation} from 'react-i18next';
import {SECOND_MS} from '../../../common/time.js';
import {IconButton} from '../../components/IconButton.js';
import {Column, Row} from '../../components/Layout.js';
import {Text} from '../../components/Text.js';
import {LEGS, readCalipers} from './calipers.js';

const NUDGES = [
  {ms: -100, icon: 'chevron-double-left'},
  {ms: -10, icon: 'chevron-left'},
  {ms: 10, icon: 'chevron-right'},
  {ms: 100, icon: 'chevron-double-right'},
];

function LegButtons({name, onNudge}) {
  const {t} = useTranslation();
  return (
    <Row wrap spread>
      <Text variant="strong">{name}</Text>
      <Row gap={4}>
        {NUDGES.map(({ms, icon}) => (
          <IconButton
            key={ms}
            icon={icon}
            label={t(ms < 0 ? 'rhythm.calipers.earlier' : 'rhythm.calipers.later', {name, ms: Math.abs(ms)})}
            onPress={() => onNudge(ms / SECOND_MS)}
          />
        ))}
      </Row>
    </Row>
  );
}

export function CaliperSpan({calipers}) {
  const {t} = useTranslation();
  const {ms, bpm} = readCalipers(calipers);
  return (
    <Column fill gap={0} accessible aria-live="polite">
      <Text variant="title" align="center">
        {t('rhythm.calipers.span', {ms})}
      </Text>
      {bpm !== null && (
        <Text variant="small" tone="muted" align="center">
          {t('rhythm.calipers.rate', {bpm})}
        </Text>
      )}
    </Column>
  );
}

export function CaliperButtons({calipers, onMove}) {
  const {t} = useTranslation();
  return (
    <Column gap={0}>
      {LEGS.map((leg) => (
        <LegButtons
          key={leg}
          name={t(`rhythm.calipers.${leg}`)}
          onNudge={(seconds) => onMove(leg, calipers[leg] + seconds)}
        />
      ))}
    </Column>
  );
}
