import {useTranslation} from 'react-i18next';
import {useFromClock} from '../services/useFromClock.js';
import {dayAndTime} from './dayAndTime.js';

/** Returns a function that writes "Today 04:30", and redraws at midnight, when that becomes yesterday. */
export function useDayAndTime() {
  const {t} = useTranslation();
  const today = useFromClock((now) => new Date(now).setHours(0, 0, 0, 0));
  return (time) => dayAndTime(time, today, t);
}
