import {useTranslation} from 'react-i18next';
import {formatAmount, formatRate, formatWeight, keepUnitsAttached} from '../../../common/formatDose.js';
import {bagLabel} from '../../calculators/bagLabel.js';
import {Column} from '../../components/Layout.js';
import {Text} from '../../components/Text.js';

function dosingWeight(drip, slot, t) {
  const weight = formatWeight(drip.weightKg);
  const sheetWeight = formatWeight(slot.weightKg ?? drip.weightKg);
  return t(weight === sheetWeight ? 'drips.dosedAt' : 'drips.dosedAtOtherWeight', {weight, sheetWeight});
}

export function DripLine({drip, slot}) {
  const {t} = useTranslation();
  const running = t('drips.doseAndRate', {
    dose: formatAmount(drip.dose, drip.doseUnit),
    rate: formatRate(drip.rateMlHr),
  });
  const basis = [bagLabel(drip.bag, t), drip.weightKg && dosingWeight(drip, slot, t)];
  return (
    <Column gap={0}>
      <Text variant="strong">{drip.drugName}</Text>
      <Text>{keepUnitsAttached(running)}</Text>
      <Text variant="small" tone="muted">
        {keepUnitsAttached(basis.filter(Boolean).join(' · '))}
      </Text>
    </Column>
  );
}

export function DripLines({slot}) {
  return (
    <Column>
      {slot.drips.map((drip) => (
        <DripLine key={drip.id} drip={drip} slot={slot} />
      ))}
    </Column>
  );
}
