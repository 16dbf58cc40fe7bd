import {Linking} from 'react-native';

const PERMISSIONS = {'not-determined': 'unasked', authorized: 'allowed', denied: 'denied', restricted: 'denied'};

// The camera's library loads when the reader opens, so that launch doesn't wait for it.
function visionCamera() {
  return require('react-native-vision-camera').VisionCamera;
}

/** Fills its parent. Takes {isActive, onReady, onError}, and its ref has `takePhoto()`. */
function Viewfinder(props) {
  const {BackCamera} = require('./BackCamera.js');
  return <BackCamera {...props} />;
}

export function createCamera() {
  return {
    Viewfinder,
    permission: () => PERMISSIONS[visionCamera().cameraPermissionStatus],
    requestPermission: () => visionCamera().requestCameraPermission(),
    openSettings: () => Linking.openSettings(),
  };
}
