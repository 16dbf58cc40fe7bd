import {useTranslation} from 'react-i18next';
import {keepUnitsAttached} from '../../common/formatDose.js';
import {MINUTE_MS} from '../../common/time.js';
import {Text} from '../components/Text.js';
import {useFromClock} from '../services/useFromClock.js';
import {formatDuration} from './duration.js';

/** "in 5 min", "now" or "5 min ago". With `ahead="left"`, it is "5 min left". A tick redraws only this text. */
export function Countdown({to, ahead = 'in', ...textProps}) {
  const {t} = useTranslation();
  const minutes = useFromClock((now) => Math.ceil((to - now) / MINUTE_MS));
  const wording = ['ago', 'now', ahead][Math.sign(minutes) + 1];
  const time = keepUnitsAttached(formatDuration(Math.abs(minutes), t));
  return <Text {...textProps}>{t(`medTimer.countdown.${wording}`, {time})}</Text>;
}
