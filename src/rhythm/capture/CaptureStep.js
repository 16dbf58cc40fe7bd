import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button.js';
import {EmptyState} from '../../components/EmptyState.js';
import {Notice} from '../../components/Notice.js';
import {Screen} from '../../components/Screen.js';
import {useServices} from '../../services/useServices.js';
import {EducationalBanner} from '../EducationalBanner.js';
import {CameraView} from './CameraView.js';
import {useCameraAccess} from './useCameraAccess.js';

export function CaptureStep({onPhoto}) {
  const {t} = useTranslation();
  const {camera, photos} = useServices();
  const {access, ask, recheck, markBroken} = useCameraAccess();
  const [isPicking, setIsPicking] = useState(false);
  const [problem, setProblem] = useState(null);

  async function pick() {
    setProblem(null);
    setIsPicking(true);
    const photo = await photos.pick().catch(() => setProblem('rhythm.capture.unreadableFile'));
    setIsPicking(false);
    if (photo) {
      onPhoto(photo);
    }
  }

  const header = problem ? <Notice tone="caution" text={t(problem)} /> : <EducationalBanner />;
  const galleryButton = (
    <Button
      kind="outlined"
      icon="image-outline"
      label={t('rhythm.capture.choose')}
      loading={isPicking}
      onPress={pick}
    />
  );

  if (access === 'allowed') {
    return (
      <CameraView
        header={header}
        galleryButton={galleryButton}
        onPhoto={onPhoto}
        onMissed={() => setProblem('rhythm.capture.notTaken')}
        onBroken={markBroken}
      />
    );
  }

  const remedy = {unasked: ask, denied: camera.openSettings, broken: recheck}[access];
  return (
    <Screen
      header={header}
      footer={
        <>
          <Button label={t(`rhythm.camera.${access}.action`)} onPress={remedy} />
          {galleryButton}
        </>
      }
    >
      <EmptyState
        icon={access === 'unasked' ? 'camera-outline' : 'camera-off-outline'}
        title={t(`rhythm.camera.${access}.title`)}
        text={t(`rhythm.camera.${access}.text`)}
      />
    </Screen>
  );
}
