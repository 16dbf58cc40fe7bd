import {useImperativeHandle} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, CommonResolutions, usePhotoOutput} from 'react-native-vision-camera';
import {toPhoto} from './toPhoto.js';

const OUTPUT = {targetResolution: CommonResolutions.QHD_4_3, containerFormat: 'jpeg'};
// A flash glares off the paper, and either would wake a patient.
const UNOBTRUSIVE = {flashMode: 'off', enableShutterSound: false};

export function BackCamera({ref, isActive, onReady, onError}) {
  const output = usePhotoOutput(OUTPUT);

  // The capture stays in memory, so there is no file to delete.
  async function takePhoto() {
    const capture = await output.capturePhoto(UNOBTRUSIVE, {});
    try {
      return await toPhoto(await capture.toImageAsync());
    } finally {
      capture.dispose();
    }
  }

  useImperativeHandle(ref, () => ({takePhoto}));

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      // On a phone that has none, this ends in `onError`.
      device="back"
      outputs={[output]}
      isActive={isActive}
      // Held flat over a desk, a phone can't tell which way is up. The photo is taken as the screen shows it.
      orientationSource="interface"
      // Android's faster preview can't be clipped to round corners or faded with its screen.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      onStarted={onReady}
      onError={onError}
    />
  );
}
