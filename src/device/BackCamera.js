import {useImperativeHandle} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, CommonResolutions, useCameraDevice, usePhotoOutput} from 'react-native-vision-camera';
import {toPhoto} from './toPhoto.js';

const OUTPUT = {targetResolution: CommonResolutions.QHD_4_3, containerFormat: 'jpeg'};
// A flash glares off the paper, and either would wake a patient.
const UNOBTRUSIVE = {flashMode: 'off', enableShutterSound: false};

export function BackCamera({ref, isActive, onReady, onError}) {
  const device = useCameraDevice('back');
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

  if (!device) {
    return null;
  }
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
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
