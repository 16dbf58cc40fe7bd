import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {formatWeight} from '../../common/formatDose.js';
import {Column, Row} from '../components/Layout.js';
import {Text} from '../components/Text.js';
import {useClearOfSnackbar} from '../components/useClearOfSnackbar.js';
import {patientLabel} from '../patients/patientLabel.js';
import {WarningBadges} from './WarningBadges.js';

const ANSWER_WIDTH = 160;
// Room for a result from the start, so that the bar doesn't grow over the field that she is typing in.
const ANSWER_HEIGHT = {usual: 64, withName: 84};
// Still the largest text on the screen. Any larger, and the bar would leave no room for the fields.
const MOST_RESULT_SCALE = 1.4;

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
      <Text variant="result" maxFontSizeMultiplier={MOST_RESULT_SCALE}>
        {number} <Text variant="title">{unit}</Text>
      </Text>
      <WarningBadges cautions={firstWarning} />
    </Row>
  );
}

/** The result and whose it is, small enough to stay above the keyboard. `children` go beside it if there is room. */
export function AnswerBar({answer, slot, caption, children}) {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const whose = whoseWeight(answer.weightKg, slot, t);
  const minHeight = (slot?.name ? ANSWER_HEIGHT.withName : ANSWER_HEIGHT.usual) * fontScale;
  useClearOfSnackbar(!answer.error);

  return (
    <Row wrap style={styles.bar}>
      <Column
        gap={2}
        accessible
        role="status"
        aria-live="polite"
        style={[styles.answer, {flexBasis: ANSWER_WIDTH * fontScale, minHeight}]}
      >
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
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {justifyContent: 'flex-end'},
  answer: {flexGrow: 1, flexShrink: 1, justifyContent: 'center'},
});
