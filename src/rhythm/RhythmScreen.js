import {useTranslation} from 'react-i18next';
import {IconButton} from '../components/IconButton.js';
import {TitleBar} from '../components/TitleBar.js';
import {CaptureStep} from './capture/CaptureStep.js';
import {ConsentStep} from './crop/ConsentStep.js';
import {CropStep} from './crop/CropStep.js';
import {FailedStep} from './FailedStep.js';
import {HeartRateStep} from './result/HeartRateStep.js';
import {NotFoundStep} from './result/NotFoundStep.js';
import {ResultStep} from './result/ResultStep.js';
import {useBackStep} from './useBackStep.js';
import {useReading} from './useReading.js';
import {WorkingStep} from './WorkingStep.js';

function DoneStep(props) {
  const {found, reason} = props.reading.result;
  if (found) {
    return <ResultStep {...props} />;
  }
  return reason === 'needsHeartRate' ? <HeartRateStep {...props} /> : <NotFoundStep {...props} />;
}

function Step({reading, progress, start, close, goBack, crop, readCrop, retry, rescale}) {
  switch (reading?.step) {
    case 'crop': {
      const Crop = reading.onDevice ? CropStep : ConsentStep;
      return <Crop reading={reading} onRead={readCrop} />;
    }
    case 'working':
      return <WorkingStep reading={reading} progress={progress} onCancel={goBack} />;
    case 'failed':
      return <FailedStep reading={reading} onRetry={retry} onRetake={close} />;
    case 'done':
      return <DoneStep reading={reading} onRescale={rescale} onCrop={crop} onRetake={close} />;
    default:
      return <CaptureStep onPhoto={start} />;
  }
}

/** The steps share one screen, so that the photo lives in its state alone and goes when it closes. */
export function RhythmScreen({navigation}) {
  const {t} = useTranslation();
  const reader = useReading();
  useBackStep(reader.reading !== null, reader.goBack);

  return (
    <>
      <TitleBar>
        {reader.reading?.step !== 'working' && (
          <IconButton
            icon="history"
            label={t('rhythm.history.open')}
            onPress={() => navigation.navigate('RhythmHistory')}
          />
        )}
      </TitleBar>
      <Step {...reader} />
    </>
  );
}
