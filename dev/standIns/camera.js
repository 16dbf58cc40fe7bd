import {useEffect, useImperativeHandle, useRef} from 'react';
import {photoOf} from './photos.js';

const FILL = {position: 'absolute', width: '100%', height: '100%', objectFit: 'cover'};

function openWebcam() {
  return navigator.mediaDevices.getUserMedia({video: {facingMode: 'environment', width: 1920}});
}

function closeWebcam(stream) {
  stream?.getTracks().forEach((track) => track.stop());
}

function Viewfinder({ref, isActive, onReady, onError}) {
  const video = useRef(null);
  useImperativeHandle(ref, () => ({takePhoto: () => photoOf(video.current)}));

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const screen = video.current;
    const opening = openWebcam().then((stream) => (screen.srcObject = stream), onError);
    return () => {
      opening.then(closeWebcam);
    };
  }, [isActive, onError]);

  return <video ref={video} autoPlay muted playsInline onPlaying={onReady} style={FILL} />;
}

/** The webcam. A computer without one acts like a phone whose camera is denied. */
export function createPreviewCamera() {
  let permission = 'unasked';
  return {
    Viewfinder,
    permission: () => permission,
    async requestPermission() {
      try {
        closeWebcam(await openWebcam());
        permission = 'allowed';
      } catch {
        permission = 'denied';
      }
      return permission === 'allowed';
    },
    openSettings: () => console.info('A phone would open Settings. Allow the camera for this page, and reload it.'),
  };
}
