import {dayAndTime} from '../components/dayAndTime.js';
import {cooldownEndsAt, doseState, lastGivenAt} from './doses.js';

/** Where a dose stands, in one line, as {text, tone}: "Overdue · Today 09:00". */
export function doseLine(dose, now, t) {
  const state = doseState(dose, now);
  const when = (time) => ({time: dayAndTime(time, now, t)});
  const tone = {overdue: 'caution', due: 'action'}[state] ?? 'muted';

  if (state === 'cooldown') {
    return {tone, text: t('medTimer.line.cooldown', when(cooldownEndsAt(dose)))};
  }
  if (dose.kind === 'prn') {
    return {tone, text: t('medTimer.line.available')};
  }
  return {tone, text: t(`medTimer.line.${state}`, when(dose.dueAt ?? lastGivenAt(dose)))};
}
