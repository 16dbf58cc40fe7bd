import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {keepUnitsAttached} from '../../common/formatDose.js';
import {Card} from '../components/Card.js';
import {Icon} from '../components/Icon.js';
import {Column} from '../components/Layout.js';
import {Text} from '../components/Text.js';
import {isByWeight} from './cardDose.js';
import {currentStep, stepForward} from './code.js';
import {CodeWeight} from './CodeWeight.js';
import {StepDoses, StepText} from './StepBody.js';

function Choice({choice, onPress}) {
  return (
    <Card tone="action" onPress={onPress} style={styles.choice}>
      <Column fill gap={0}>
        <Text variant="title" tone="action">
          {choice.label}
        </Text>
        {choice.detail && <Text>{choice.detail}</Text>}
      </Column>
      <Icon name={choice.card ? 'card-text-outline' : 'chevron-right'} tone="action" />
    </Card>
  );
}

export function OneStep({card, code, change}) {
  const navigation = useNavigation();
  const step = currentStep(card, code);
  const needsWeight = step.asksWeight || step.doses?.some((doseId) => isByWeight(card.doses[doseId]));

  function choose(choice) {
    if (choice.card) {
      // It is the same patient on the next card, so she isn't asked for the weight again.
      navigation.push('CodeCard', {cardId: choice.card, patient: {slotId: code.slotId, weight: code.weight}});
    } else {
      change((before, now) => stepForward(before, choice, now));
    }
  }

  return (
    <Column gap={12}>
      <Text variant="heading" aria-live="polite">
        {keepUnitsAttached(step.title)}
      </Text>
      <StepDoses card={card} step={step} weight={code.weight} />
      <StepText step={step} variant="large" />
      {needsWeight && <CodeWeight code={code} audience={step.audience ?? card.audience} change={change} />}
      {step.choices?.map((choice) => (
        <Choice key={choice.label} choice={choice} onPress={() => choose(choice)} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  choice: {flexDirection: 'row', alignItems: 'center', minHeight: 60, paddingVertical: 8},
});
