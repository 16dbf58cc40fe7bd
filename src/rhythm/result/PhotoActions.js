import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button.js';
import {ButtonPair} from '../ButtonPair.js';

export function PhotoActions({onCrop, onRetake}) {
  const {t} = useTranslation();
  return (
    <ButtonPair>
      <Button kind="outlined" icon="crop" label={t('rhythm.crop.open')} onPress={onCrop} />
      <Button icon="camera-outline" label={t('rhythm.newPhoto')} onPress={onRetake} />
    </ButtonPair>
  );
}
