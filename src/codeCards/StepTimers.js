import {useTranslation} from 'react-i18next';
import {SECOND_MS} from '../../common/time.js';
import {Button} from '../components/Button.js';
import {IconButton} from '../components/IconButton.js';
import {Row} from '../components/Layout.js';
import {Clock} from './Clock.js';
import {formatClock, formatCountdown} from './clocks.js';
import {currentStep, startTimer, stopTimer} from './code.js';

function StepTimer({step, dueAt, change}) {
  const {t} = useTranslation();
  const label = step.timerLabel;
  const start = () => change((code, now) => startTimer(code, step, now));

  function read(now) {
    const isDue = now >= dueAt;
    return {label: isDue ? t('codeCards.timer.due', {label}) : label, time: formatCountdown(dueAt, now), isDue};
  }

  if (!dueAt) {
    const time = formatClock(step.timerSec * SECOND_MS);
    return <Button kind="outlined" icon="timer-outline" label={t('codeCards.timer.start', {time})} onPress={start} />;
  }
  return (
    <Row gap={0}>
      <Clock read={read} />
      <IconButton icon="restart" label={t('codeCards.timer.restart', {label})} onPress={start} />
      <IconButton
        icon="stop-circle-outline"
        label={t('codeCards.timer.stop', {label})}
        onPress={() => change((code) => stopTimer(code, step))}
      />
    </Row>
  );
}

/** This step's timer, and any that are still running from other steps. */
export function StepTimers({card, code, change}) {
  const current = currentStep(card, code);
  return card.steps
    .filter((step) => code.timers[step.id] || (step === current && step.timerSec))
    .map((step) => <StepTimer key={step.id} step={step} dueAt={code.timers[step.id]} change={change} />);
}
