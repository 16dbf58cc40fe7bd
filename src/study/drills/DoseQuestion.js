import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatAmount} from '../../../common/formatDose.js';
import {parseNumber} from '../../../common/typedNumber.js';
import {AnswerDetails} from '../../calculators/AnswerDetails.js';
import {Button} from '../../components/Button.js';
import {Card} from '../../components/Card.js';
import {Field} from '../../components/Field.js';
import {Row} from '../../components/Layout.js';
import {NumberField} from '../../components/NumberField.js';
import {Screen} from '../../components/Screen.js';
import {Text} from '../../components/Text.js';
import {Verdict} from '../Verdict.js';
import {DoseProblemCard} from './DoseProblemCard.js';
import {solve} from './doseProblems.js';

function AnswerEntry({unit, onAnswer}) {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const [error, setError] = useState(null);

  function type(typed) {
    setText(typed);
    setError(null);
  }

  function check() {
    const reading = parseNumber(text);
    return reading.error ? setError(t(reading.error, reading)) : onAnswer(reading.value);
  }

  return (
    <Field label={t('study.dose.answerIn', {unit})} error={error}>
      <Row>
        <NumberField
          fill
          aria-label={t('study.dose.answer')}
          invalid={Boolean(error)}
          value={text}
          onChangeText={type}
        />
        <Button label={t('study.dose.check')} onPress={check} />
      </Row>
    </Field>
  );
}

export function DoseQuestion({card, header, onMark, onNext}) {
  const {t} = useTranslation();
  const [herNumber, setHerNumber] = useState(null);
  const solution = solve(card);

  async function answer(number) {
    if (await onMark(solution.isRight(number))) {
      setHerNumber(number);
    }
  }

  if (herNumber === null) {
    const entry = <AnswerEntry unit={solution.unit} onAnswer={answer} />;
    return (
      <Screen key="asked" header={header} footer={entry}>
        <DoseProblemCard problem={card} />
      </Screen>
    );
  }

  const isRight = solution.isRight(herNumber);
  return (
    <Screen key="marked" header={header} footer={<Button label={t('study.next')} onPress={() => onNext(isRight)} />}>
      <Card tone={isRight ? 'good' : 'caution'}>
        <Verdict isRight={isRight} />
        {!isRight && <Text>{t('study.dose.herAnswer', {answer: formatAmount(herNumber, solution.unit)})}</Text>}
        <Text variant="result">{solution.answer}</Text>
      </Card>
      <AnswerDetails answer={{working: solution.working, cautions: []}} />
      <DoseProblemCard problem={card} />
    </Screen>
  );
}
