import {useTranslation} from 'react-i18next';
import {QUIZ_LENGTH} from '../../common/study/limits.js';
import {ListCard} from '../components/ListCard.js';
import {ListRow} from '../components/ListRow.js';
import {Screen} from '../components/Screen.js';
import {Section} from '../components/Section.js';
import {useServices} from '../services/useServices.js';
import {countDue} from './drills/schedule.js';
import {useProgress} from './drills/useProgress.js';

const LESSONS = [
  {kind: 'quiz', icon: 'comment-question-outline'},
  {kind: 'explanation', icon: 'lightbulb-on-outline'},
];
const DRILLS = [
  {deck: 'doses', icon: 'calculator-variant-outline', screen: 'DoseDrill'},
  {deck: 'labs', icon: 'test-tube', screen: 'LabFlashcards'},
  {deck: 'abbreviations', icon: 'cards-outline', screen: 'AbbreviationFlashcards'},
];

function DrillRow({deck, ...props}) {
  const {t} = useTranslation();
  const {clock} = useServices();
  const number = countDue(useProgress(deck).progress, clock.now());
  const detail = number > 0 ? t('study.drills.toReview', {number}) : t(`study.drills.${deck}.detail`);
  return <ListRow title={t(`study.drills.${deck}.title`)} detail={detail} {...props} />;
}

export function StudyScreen({navigation}) {
  const {t} = useTranslation();
  return (
    <Screen>
      <Section title={t('study.ai.title')}>
        <ListCard>
          {LESSONS.map(({kind, icon}) => (
            <ListRow
              key={kind}
              icon={icon}
              title={t(`study.${kind}.open`)}
              detail={t(`study.${kind}.detail`, {length: QUIZ_LENGTH})}
              onPress={() => navigation.navigate('StudyTopic', {kind})}
            />
          ))}
        </ListCard>
      </Section>
      <Section title={t('study.drills.title')}>
        <ListCard>
          {DRILLS.map(({deck, icon, screen}) => (
            <DrillRow key={deck} deck={deck} icon={icon} onPress={() => navigation.navigate(screen)} />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}
