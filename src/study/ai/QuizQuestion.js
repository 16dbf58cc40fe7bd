import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button.js';
import {Card} from '../../components/Card.js';
import {Column} from '../../components/Layout.js';
import {Screen} from '../../components/Screen.js';
import {Text} from '../../components/Text.js';
import {Verdict} from '../Verdict.js';
import {AiMark} from './AiMark.js';
import {AiText} from './AiText.js';

function MarkedChoice({label, tone, choice, children}) {
  return (
    <Card tone={tone}>
      <Column gap={0}>
        <Text variant="label" tone={tone}>
          {label}
        </Text>
        <Text variant="strong">{choice}</Text>
      </Column>
      {children}
    </Card>
  );
}

export function QuizQuestion({jobId, index, question, choices, correctIndex, rationale, isLast, onDone}) {
  const {t} = useTranslation();
  const [chosen, setChosen] = useState(null);
  const isRight = chosen === choices[correctIndex];
  const footer = chosen && (
    <>
      <Verdict isRight={isRight} />
      <Button label={t(isLast ? 'study.quiz.seeScore' : 'study.next')} onPress={() => onDone(isRight)} />
    </>
  );

  return (
    <Screen footer={footer}>
      <AiMark jobId={jobId} question={index} />
      <AiText text={question} variant="large" />
      {chosen ? (
        <Column gap={12}>
          <MarkedChoice label={t('study.quiz.rightChoice')} tone="good" choice={choices[correctIndex]}>
            <AiText text={rationale} />
          </MarkedChoice>
          {!isRight && <MarkedChoice label={t('study.quiz.herChoice')} tone="caution" choice={chosen} />}
        </Column>
      ) : (
        <Column gap={12}>
          {choices.map((choice) => (
            <Card key={choice} onPress={() => setChosen(choice)}>
              <Text variant="strong" tone="action">
                {choice}
              </Text>
            </Card>
          ))}
        </Column>
      )}
      <Text variant="small" tone="muted">
        {t('study.ai.verify')}
      </Text>
    </Screen>
  );
}
