import {useTranslation} from 'react-i18next';
import {formatWeight} from '../../common/formatDose.js';
import {Column} from '../components/Layout.js';
import {Text} from '../components/Text.js';
import {patientLabel} from '../patients/patientLabel.js';
import {WarningBadges} from './WarningBadges.js';

// The reason shows beside its field, which may be out of view, so the bar says where to look.
function whatIsWanted(refusal, t) {
  if (!refusal.field) {
    return t(refusal.error, refusal);
  }
  const field = t(`calculators.wanted.fields.${refusal.field}`);
  return t(refusal.error === 'number.empty' ? 'calculators.wanted.empty' : 'calculators.wanted.invalid', {field});
}

function whoseWeight(weightKg, slot, t) {
  const source = weightKg === slot?.weightKg ? 'calculators.weight.usedFromSheet' : 'calculators.weight.usedAsTyped';
  const weight = weightKg && t(source, {weight: formatWeight(weightKg)});
  return [slot && patientLabel(slot, t), weight].filter(Boolean).join(' · ');
}

/** The result and whose it is, small enough to stay above the keyboard. */
export function AnswerBar({answer, slot, caption}) {
  const {t} = useTranslation();
  const whose = whoseWeight(answer.weightKg, slot, t);

  return (
    <Column gap={2} accessible role="status" aria-live="polite">
      {answer.error ? (
        <Text variant="strong" tone="muted">
          {whatIsWanted(answer, t)}
        </Text>
      ) : (
        <>
          <WarningBadges cautions={answer.cautions} />
          <Text variant="result">{answer.result}</Text>
          {Boolean(caption) && <Text variant="label">{caption}</Text>}
        </>
      )}
      {whose !== '' && (
        <Text variant="small" tone="muted">
          {whose}
        </Text>
      )}
    </Column>
  );
}
