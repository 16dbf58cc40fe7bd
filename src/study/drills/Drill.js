import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/Badge.js';
import {Row} from '../../components/Layout.js';
import {useServices} from '../../services/useServices.js';
import {Score} from '../Score.js';
import {chooseRound, wasMissed} from './schedule.js';
import {useProgress} from './useProgress.js';

/**
 * Runs rounds of a deck's `cards`. A missed card goes to the back of the round, until she gets it.
 * `Question` draws one card under `header`. It calls `onMark(isRight)` to save, and `onNext(isRight)` to move on.
 */
export function Drill({deck, cards, Question}) {
  const {t} = useTranslation();
  const {clock} = useServices();
  const {progress, saveAnswer} = useProgress(deck);
  const [{turns, marks, total}, setRound] = useState(newRound);

  function newRound() {
    const chosen = chooseRound(cards, progress, clock.now(), Math.random);
    return {
      turns: chosen.map((card) => ({card, isRepeat: wasMissed(progress, card.id)})),
      marks: [],
      total: chosen.length,
    };
  }

  if (marks.length === turns.length) {
    const right = marks.slice(0, total).filter(Boolean).length;
    const again = {label: t('study.drills.again'), onPress: () => setRound(newRound())};
    return <Score right={right} total={total} note={right < total && t('study.drills.comeBack')} again={again} />;
  }

  const {card, isRepeat} = turns[marks.length];
  const header = (
    <Row wrap spread>
      <Badge label={t('study.drills.left', {number: turns.length - marks.length})} />
      {isRepeat && <Badge icon="repeat" tone="caution" label={t('study.drills.missedBefore')} />}
    </Row>
  );

  function next(isRight) {
    setRound({turns: isRight ? turns : [...turns, {card, isRepeat: true}], marks: [...marks, isRight], total});
  }

  return (
    <Question
      key={marks.length}
      card={card}
      header={header}
      onMark={(isRight) => saveAnswer(card.id, isRight)}
      onNext={next}
    />
  );
}
