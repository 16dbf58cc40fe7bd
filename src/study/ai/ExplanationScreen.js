import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice.js';
import {Screen} from '../../components/Screen.js';
import {AiMark} from './AiMark.js';
import {AiText} from './AiText.js';

export function ExplanationScreen({route}) {
  const {jobId, explanation} = route.params.lesson;
  const {t} = useTranslation();
  return (
    <Screen>
      <AiMark jobId={jobId} />
      <AiText text={explanation} />
      <Notice text={t('study.ai.verify')} />
    </Screen>
  );
}
