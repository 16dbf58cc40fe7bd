import {useCallback, useState} from 'react';
import {useOnForeground} from '../../services/useOnForeground.js';
import {useServices} from '../../services/useServices.js';

/** `access` is 'unasked', 'allowed', 'denied' or 'broken'. It is checked again when she comes back from Settings. */
export function useCameraAccess() {
  const {camera} = useServices();
  const [access, setAccess] = useState(() => camera.permission());
  const recheck = useCallback(() => setAccess(camera.permission()), [camera]);
  const markBroken = useCallback(() => setAccess('broken'), []);
  useOnForeground(recheck);

  function ask() {
    return camera.requestPermission().then((isAllowed) => setAccess(isAllowed ? 'allowed' : 'denied'), markBroken);
  }

  return {access, ask, recheck, markBroken};
}
