import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button.js';
import {Card} from '../../components/Card.js';
import {Column, Row} from '../../components/Layout.js';
import {Notice} from '../../components/Notice.js';
import {Screen} from '../../components/Screen.js';
import {Text} from '../../components/Text.js';

function Front({card}) {
  return (
    <Card style={styles.face}>
      <Text variant="heading" align="center">
        {card.term}
      </Text>
      <Text tone="muted" align="center">
        {card.question}
      </Text>
    </Card>
  );
}

// The answer comes first, so that a small screen shows it before she marks herself.
function Back({card}) {
  return (
    <>
      <Card tone="muted" role="alert" style={styles.face}>
        {card.answers.map((answer) => (
          <Text key={answer} variant="heading" role={undefined} align="center">
            {answer}
          </Text>
        ))}
      </Card>
      <Column gap={0}>
        <Text variant="strong" align="center">
          {card.term}
        </Text>
        <Text tone="muted" align="center">
          {card.question}
        </Text>
      </Column>
      {card.note && <Notice {...card.note} />}
    </>
  );
}

/** `card` is {term, question, answers, note?}, where a note is a Notice's props. She marks it herself. */
export function Flashcard({card, header, onMark, onNext}) {
  const {t} = useTranslation();
  const [isTurned, setIsTurned] = useState(false);

  async function mark(isRight) {
    if (await onMark(isRight)) {
      onNext(isRight);
    }
  }

  const footer = isTurned ? (
    <Row wrap>
      <Button kind="outlined" label={t('study.flashcard.missed')} onPress={() => mark(false)} style={styles.half} />
      <Button label={t('study.flashcard.knew')} onPress={() => mark(true)} style={styles.half} />
    </Row>
  ) : (
    <Button label={t('study.flashcard.show')} onPress={() => setIsTurned(true)} />
  );

  return (
    <Screen header={header} footer={footer}>
      {isTurned ? <Back card={card} /> : <Front card={card} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  face: {minHeight: 132, justifyContent: 'center'},
  half: {flexGrow: 1},
});
