import {useEffect, useImperativeHandle} from 'react';
import {testPhoto} from './photos.js';

/** `status` is the permission, `answer` what she says when asked for it, and `inView` the image that it takes. */
export function createTestCamera({status = 'unasked', answer = 'allowed', inView, isBroken = false} = {}) {
  function Viewfinder({ref, onReady, onError}) {
    useImperativeHandle(ref, () => ({takePhoto: async () => testPhoto(inView)}));
    useEffect(() => {
      (isBroken ? onError : onReady)();
    }, [onReady, onError]);
    return null;
  }

  const camera = {
    status,
    Viewfinder,
    permission: () => camera.status,
    async requestPermission() {
      camera.status = answer;
      return answer === 'allowed';
    },
    openSettings: jest.fn(),
  };
  return camera;
}
