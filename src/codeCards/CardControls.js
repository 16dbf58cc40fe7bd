import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../components/Button.js';
import {Row} from '../components/Layout.js';
import {hasPulse} from './clocks.js';
import {currentStep, stepBack, stepForward} from './code.js';
import {Metronome} from './Metronome.js';

/** What stays under her thumb. Buttons are dimmed and not removed, so that none moves between steps. */
export function CardControls({card, code, change, showsAll, onShowOne}) {
  const {t} = useTranslation();
  const step = currentStep(card, code);

  return (
    <Row wrap>
      {card.isArrest && !hasPulse(code) && code.endedAt === null && <Metronome />}
      {showsAll ? (
        <Button label={t('codeCards.backToStep')} onPress={onShowOne} style={styles.wide} />
      ) : (
        <>
          <Button
            kind="outlined"
            label={t('codeCards.back')}
            disabled={code.position === 0}
            onPress={() => change(stepBack)}
          />
          <Button
            label={t('codeCards.next')}
            disabled={!step.next}
            onPress={() => change((before, now) => stepForward(before, step, now))}
            style={styles.wide}
          />
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  wide: {flexGrow: 1},
});
