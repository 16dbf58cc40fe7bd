import {useCallback, useEffect, useRef, useState} from 'react';
import {MINUTE_MS, SECOND_MS} from '../../common/time.js';
import {useOnForeground} from '../services/useOnForeground.js';
import {useServices} from '../services/useServices.js';

const CHECK_EVERY_MS = 5 * SECOND_MS;

/** Shuts at launch, and when there has been no activity for `afterMinutes`. */
export function useIdleLock(afterMinutes) {
  const {clock} = useServices();
  const isOn = afterMinutes !== null;
  const [isShut, setIsShut] = useState(isOn);
  const lastActiveAt = useRef(clock.now());

  const shutIfIdle = useCallback(() => {
    // Setting the phone's clock back must not hold the lock open.
    if (isOn && Math.abs(clock.now() - lastActiveAt.current) >= afterMinutes * MINUTE_MS) {
      setIsShut(true);
    }
  }, [isOn, afterMinutes, clock]);

  const noteActivity = useCallback(() => {
    shutIfIdle();
    lastActiveAt.current = clock.now();
  }, [shutIfIdle, clock]);

  useOnForeground(shutIfIdle);
  useEffect(() => {
    const timer = isOn ? setInterval(shutIfIdle, CHECK_EVERY_MS) : undefined;
    return () => clearInterval(timer);
  }, [isOn, shutIfIdle]);

  function open() {
    lastActiveAt.current = clock.now();
    setIsShut(false);
  }

  return {isLocked: isOn && isShut, noteActivity, open};
}
