import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useSnackbar} from '../components/Snackbar.js';
import {useFromClock} from '../services/useFromClock.js';
import {RING_MS} from './keepAlarms.js';
import {useAlarmStatus} from './useAlarmStatus.js';
import {useRingWhenDue} from './useRingWhenDue.js';

/** A code has to be heard on a muted phone too. A dose needs the app only when its notification can't be trusted. */
function isRungByApp({kind}, {permission, hasFailed}) {
  return kind === 'code' || (kind === 'dose' && (permission !== 'granted' || hasFailed));
}

/** While the app is open it rings by itself, and fills the place of each alarm that has rung. */
export function OpenAppAlarms() {
  const {t} = useTranslation();
  const showSnackbar = useSnackbar();
  const status = useAlarmStatus();
  const {alarms, refresh} = status;
  const ringing = useRingWhenDue((time) => alarms.filter((alarm) => alarm.at > time && isRungByApp(alarm, status)));
  const rungCount = useFromClock((now) => alarms.filter(({at}) => at + RING_MS <= now).length);

  useEffect(() => {
    // Not for a code, whose Shock tile a snackbar would cover.
    if (ringing?.kind === 'dose') {
      showSnackbar(t(`${ringing.wording}.title`));
    }
  }, [ringing, showSnackbar, t]);

  useEffect(() => {
    if (rungCount > 0) {
      refresh();
    }
  }, [rungCount, refresh]);

  return null;
}
