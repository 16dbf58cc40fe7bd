import {useTranslation} from 'react-i18next';
import {formatAmount, formatRate, formatWeight, keepUnitsAttached} from '../../../common/formatDose.js';
import {bagLabel} from '../../calculators/bagLabel.js';
import {useDosing} from '../../calculators/useDosing.js';
import {WarningBadges} from '../../calculators/WarningBadges.js';
import {Column} from '../../components/Layout.js';
import {Text} from '../../components/Text.js';
import {dripWarnings} from './drips.js';

function dosingWeight(drip, slot, t) {
  const weight = formatWeight(drip.weightKg);
  const sheetWeight = formatWeight(slot.weightKg ?? drip.weightKg);
  return t(weight === sheetWeight ? 'drips.dosedAt' : 'drips.dosedAtOtherWeight', {weight, sheetWeight});
}

/** The bag and the weight that a drip's rate rests on. */
export function DripBasis({drip, slot}) {
  const {t} = useTranslation();
  const basis = [bagLabel(drip.bag, t), drip.weightKg && dosingWeight(drip, slot, t)];
  return (
    <Text variant="small" tone="muted">
      {keepUnitsAttached(basis.filter(Boolean).join(' · '))}
    </Text>
  );
}

function DripLine({drip, slot}) {
  const {t} = useTranslation();
  const dosing = useDosing(drip.drugId, slot.age);
  const running = t('drips.doseAndRate', {
    dose: formatAmount(drip.dose, drip.doseUnit),
    rate: formatRate(drip.rateMlHr),
  });
  return (
    <Column gap={0}>
      <Text variant="strong">{drip.drugName}</Text>
      <Text>{keepUnitsAttached(running)}</Text>
      <DripBasis drip={drip} slot={slot} />
      <WarningBadges cautions={dripWarnings(drip, slot, dosing)} />
    </Column>
  );
}

/** A patient's drips, to read only. */
export function DripLines({slot}) {
  return (
    <Column>
      {slot.drips.map((drip) => (
        <DripLine key={drip.id} drip={drip} slot={slot} />
      ))}
    </Column>
  );
}
