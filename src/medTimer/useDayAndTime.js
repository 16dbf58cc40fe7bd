import {useTranslation} from 'react-i18next';
import {dayAndTime} from '../components/dayAndTime.js';
import {useFromClock} from '../services/useFromClock.js';

/** Returns a function that writes "Today 04:30", and redraws at midnight, when that becomes yesterday. */
export function useDayAndTime() {
  const {t} = useTranslation();
  const today = useFromClock((now) => new Date(now).setHours(0, 0, 0, 0));
  return (time) => dayAndTime(time, today, t);
}
