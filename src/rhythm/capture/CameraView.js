import {useIsFocused} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button.js';
import {Screen} from '../../components/Screen.js';
import {useServices} from '../../services/useServices.js';
import {PHOTO_INKS} from '../photoInks.js';
import {FramingGuide} from './FramingGuide.js';

export function CameraView({header, galleryButton, onPhoto, onMissed, onBroken}) {
  const {t} = useTranslation();
  const {Viewfinder} = useServices().camera;
  const viewfinder = useRef(null);
  const isFocused = useIsFocused();
  const [isReady, setIsReady] = useState(false);
  const markReady = useCallback(() => setIsReady(true), []);

  function takePhoto() {
    return viewfinder.current.takePhoto().then(onPhoto, onMissed);
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          <Button icon="camera-outline" label={t('rhythm.capture.take')} disabled={!isReady} onPress={takePhoto} />
          {galleryButton}
        </>
      }
    >
      <View style={styles.window}>
        <Viewfinder ref={viewfinder} isActive={isFocused} onReady={markReady} onError={onBroken} />
        <FramingGuide />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  window: {flexGrow: 1, borderRadius: 16, overflow: 'hidden', backgroundColor: PHOTO_INKS.unlit},
});
