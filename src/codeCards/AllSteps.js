import {useTranslation} from 'react-i18next';
import {SECOND_MS} from '../../common/time.js';
import {Card} from '../components/Card.js';
import {Text} from '../components/Text.js';
import {isByWeight} from './cardDose.js';
import {formatClock} from './clocks.js';
import {CodeWeight} from './CodeWeight.js';
import {StepDoses, StepText} from './StepBody.js';

/** A step's timer, and where each way out of it leads. */
function signposts(card, step, t) {
  const numberOf = (stepId) => card.steps.findIndex(({id}) => id === stepId) + 1;
  const ways = step.next ? [{label: t('codeCards.next'), next: step.next}] : (step.choices ?? []);
  return [
    step.timerSec && t('codeCards.stepTimer', {time: formatClock(step.timerSec * SECOND_MS)}),
    ...ways.map(({label, next}) =>
      next ? t('codeCards.goToStep', {label, number: numberOf(next)}) : t('codeCards.goToCard', {label}),
    ),
  ].filter(Boolean);
}

export function AllSteps({card, code, change}) {
  const {t} = useTranslation();
  return (
    <>
      {Object.values(card.doses).some(isByWeight) && (
        <CodeWeight code={code} audience={card.audience} change={change} />
      )}
      {card.steps.map((step, index) => (
        <Card key={step.id}>
          <Text role="heading" variant="title">
            {t('codeCards.stepTitle', {number: index + 1, title: step.title})}
          </Text>
          {step.audience && <Text variant="label">{t(`codeCards.audience.${step.audience}`)}</Text>}
          <StepDoses card={card} step={step} weight={code.weight} />
          <StepText step={step} variant="body" />
          {signposts(card, step, t).map((line) => (
            <Text key={line} variant="label" tone="muted">
              {line}
            </Text>
          ))}
        </Card>
      ))}
    </>
  );
}
