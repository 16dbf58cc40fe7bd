import {keepUnitsAttached} from '../../common/formatDose.js';
import {readWeight} from '../../common/weight.js';
import {Column} from '../components/Layout.js';
import {Text} from '../components/Text.js';
import {DoseCard} from './DoseCard.js';

export function StepDoses({card, step, weight}) {
  const {weightKg} = readWeight(weight);
  return step.doses?.map((doseId) => <DoseCard key={doseId} dose={card.doses[doseId]} weightKg={weightKg} />);
}

/** Each line of a step's text is one thing to do. */
export function StepText({step, variant}) {
  return (
    <Column>
      {step.text.split('\n').map((line) => (
        <Text key={line} variant={variant}>
          {keepUnitsAttached(line)}
        </Text>
      ))}
    </Column>
  );
}
