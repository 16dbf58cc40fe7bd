import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/Badge.js';
import {Row} from '../../components/Layout.js';
import {isCritical} from '../../labs/flag.js';
import {flagLook, withWhoseLimit} from '../../labs/flagLook.js';
import {formatResult} from '../../labs/formatLab.js';
import {useAnalytes} from '../../labs/useAnalytes.js';
import {hasSameLabs, latestLabs} from './labHistory.js';

function CriticalBadge({line}) {
  const {t} = useTranslation();
  const {analyte, lab, flag} = line;
  const look = flagLook(flag, analyte, t);
  return <Badge {...look} label={withWhoseLimit(`${analyte.short} ${formatResult(lab)} · ${look.label}`, line, t)} />;
}

function CriticalBadges({slot}) {
  const critical = latestLabs(slot, useAnalytes()).filter(({flag}) => isCritical(flag));
  if (critical.length === 0) {
    return null;
  }
  return (
    <Row wrap gap={4}>
      {critical.map((line) => (
        <CriticalBadge key={line.lab.id} line={line} />
      ))}
    </Row>
  );
}

/** A badge for each lab whose latest result is critical. */
export const CriticalLabs = memo(CriticalBadges, (before, after) => hasSameLabs(before.slot, after.slot));
