import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice.js';
import {Screen} from '../../components/Screen.js';
import {Text} from '../../components/Text.js';
import {useRecord} from '../../storage/useStores.js';
import {EducationalBanner} from '../EducationalBanner.js';
import {historyRecord} from '../history/historyRecord.js';
import {StripCheck} from '../strip/StripCheck.js';
import {Alternates} from './Alternates.js';
import {Measurements} from './Measurements.js';
import {PhotoActions} from './PhotoActions.js';
import {TimeScale} from './TimeScale.js';
import {Verdict} from './Verdict.js';

export function ResultStep({reading, onRescale, onCrop, onRetake}) {
  const {t} = useTranslation();
  const {id, photo, result} = reading;
  const record = historyRecord(reading);
  const isSaved = Boolean(useRecord('rhythmResults', id));

  return (
    <Screen header={<EducationalBanner />}>
      <Verdict record={record} findings={result.findings} />
      <Measurements record={record} />
      {result.strip.source === 'page' && <Notice text={t('rhythm.result.fromPage')} />}
      <StripCheck key={result.hz} photo={photo} result={result} />
      <TimeScale result={result} onRescale={onRescale} />
      <Alternates record={record} />
      <PhotoActions onCrop={onCrop} onRetake={onRetake} />
      {isSaved && (
        <Text variant="small" tone="muted">
          {t('rhythm.result.saved')}
        </Text>
      )}
    </Screen>
  );
}
