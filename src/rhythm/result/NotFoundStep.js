import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card.js';
import {Screen} from '../../components/Screen.js';
import {Text} from '../../components/Text.js';
import {PhotoView} from '../PhotoView.js';
import {PhotoActions} from './PhotoActions.js';
import {TimeScale} from './TimeScale.js';

export function NotFoundStep({reading: {photo, result}, onRescale, onCrop, onRetake}) {
  const {t} = useTranslation();
  return (
    <Screen footer={<PhotoActions onCrop={onCrop} onRetake={onRetake} />}>
      <Card tone="caution" role="alert">
        <Text variant="title">{t(`rhythm.notFound.${result.reason}.title`)}</Text>
        <Text>{t(`rhythm.notFound.${result.reason}.text`)}</Text>
      </Card>
      <PhotoView photo={photo} />
      {result.strip && <TimeScale result={result} onRescale={onRescale} />}
    </Screen>
  );
}
