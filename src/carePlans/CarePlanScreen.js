import {useTranslation} from 'react-i18next';
import {Button} from '../components/Button.js';
import {Column, Row} from '../components/Layout.js';
import {Screen} from '../components/Screen.js';
import {Text} from '../components/Text.js';
import {TextField} from '../components/TextField.js';
import {useCopy} from '../components/useCopy.js';
import {useDraft} from '../components/useDraft.js';
import {blankPlan, findProblem, PLAN_PARTS, planText} from './carePlan.js';
import {PlanPart} from './PlanPart.js';

/** Reopens the plan `planId`, or starts one for `problemId`. */
export function CarePlanScreen({route}) {
  const {t} = useTranslation();
  const copy = useCopy();
  const {planId, problemId} = route.params;
  const {draft: plan, change, saveAndLeave} = useDraft('carePlans', planId, blankPlan(problemId));
  const text = planText(plan, t);

  const footer = (
    <Row>
      <Button
        kind="outlined"
        icon="content-copy"
        label={t('common.copy')}
        disabled={text === ''}
        onPress={() => copy(text)}
      />
      <Column fill>
        <Button label={t('common.save')} disabled={text === ''} onPress={saveAndLeave} />
      </Column>
    </Row>
  );

  return (
    <Screen footer={footer}>
      <TextField
        label={t('carePlans.diagnosis')}
        hint={t('carePlans.diagnosisHint')}
        value={plan.diagnosis}
        onChangeText={(diagnosis) => change({diagnosis})}
        multiline
      />
      {PLAN_PARTS.map((part) => (
        <PlanPart
          key={part}
          part={part}
          lines={plan[part]}
          suggestions={findProblem(plan.problemId)?.[part] ?? []}
          onChange={(lines) => change({[part]: lines})}
        />
      ))}
      <Text variant="small" tone="muted">
        {t('carePlans.source')}
      </Text>
    </Screen>
  );
}
