import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TitleBar} from '../../components/TitleBar.js';
import {Score} from '../Score.js';
import {QuizQuestion} from './QuizQuestion.js';

export function QuizScreen({route}) {
  const {jobId, questions} = route.params.lesson;
  const {t} = useTranslation();
  // The index of each question to ask, and whether each answer so far was right. Second tries go on the end of both.
  const [order, setOrder] = useState([...questions.keys()]);
  const [marks, setMarks] = useState([]);

  if (marks.length === order.length) {
    const missed = [...questions.keys()].filter((index) => !marks[order.lastIndexOf(index)]);
    const retry = {label: t('study.quiz.retryMissed'), onPress: () => setOrder([...order, ...missed])};
    const right = marks.slice(0, questions.length).filter(Boolean).length;
    return (
      <>
        <TitleBar title={t('study.quiz.title')} />
        <Score right={right} total={questions.length} again={missed.length > 0 && retry} />
      </>
    );
  }

  const index = order[marks.length];
  return (
    <>
      <TitleBar title={t('study.quiz.progress', {number: index + 1, total: questions.length})} />
      <QuizQuestion
        key={marks.length}
        jobId={jobId}
        index={index}
        {...questions[index]}
        isLast={marks.length === order.length - 1}
        onDone={(isRight) => setMarks([...marks, isRight])}
      />
    </>
  );
}
