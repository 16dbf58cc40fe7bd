import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatWeight} from '../../common/formatDose.js';
import {Column, Row} from '../components/Layout.js';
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

function Result({answer}) {
  const [number, unit] = answer.result.split(' ');
  const firstWarning = answer.cautions.filter((caution) => caution.isWarning).slice(0, 1);
  return (
    <Row wrap spread gap={2}>
      <Text variant="result">
        {number} <Text variant="title">{unit}</Text>
      </Text>
      <WarningBadges cautions={firstWarning} />
    </Row>
  );
}

/** The result and whose it is, small enough to stay above the keyboard. */
export function AnswerBar({answer, slot, caption}) {
  const {t} = useTranslation();
  const whose = whoseWeight(answer.weightKg, slot, t);

  return (
    <Column gap={2} accessible role="status" aria-live="polite" style={styles.bar}>
      {answer.error ? (
        <Text variant="strong" tone="muted">
          {whatIsWanted(answer, t)}
        </Text>
      ) : (
        <>
          <Result answer={answer} />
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

const styles = StyleSheet.create({
  // Room for a result from the start, so that the bar doesn't grow over the field that she is typing in.
  bar: {minHeight: 64, justifyContent: 'center'},
});
