import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/Badge.js';
import {dayAndTime} from '../../components/dayAndTime.js';
import {Icon} from '../../components/Icon.js';
import {Column, Row} from '../../components/Layout.js';
import {Text} from '../../components/Text.js';
import {isCritical} from '../../labs/flag.js';
import {flagLook} from '../../labs/flagLook.js';
import {formatNamedResult, formatResult, formatResultWithUnit} from '../../labs/formatLab.js';

const TREND_ICONS = {up: 'arrow-up', down: 'arrow-down', same: 'equal', unknown: 'history'};

function Trend({lab, previous, trend}) {
  const {t} = useTranslation();
  const before = previous.unit === lab.unit ? formatResult(previous) : formatResultWithUnit(previous);
  return (
    <>
      <Icon name={TREND_ICONS[trend]} size={16} />
      <Text variant="small">{t(`labs.trend.${trend}`, {previous: before})}</Text>
    </>
  );
}

/** One result from `latestLabs` or `labHistory`, with its flag, time and trend. */
export function LabLine({line, now}) {
  const {t} = useTranslation();
  const {analyte, lab, flag, trend} = line;
  return (
    <Column gap={0}>
      <Row wrap spread gap={4}>
        <Text variant="strong" tone={isCritical(flag) ? 'critical' : 'plain'}>
          {formatNamedResult(analyte, lab)}
        </Text>
        <Badge {...flagLook(flag, analyte, t)} />
      </Row>
      <Row wrap gap={4}>
        <Text variant="small" tone="muted">
          {dayAndTime(lab.takenAt, now, t)}
        </Text>
        {trend && <Trend {...line} />}
      </Row>
    </Column>
  );
}
