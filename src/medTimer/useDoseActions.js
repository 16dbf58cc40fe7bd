import {useTranslation} from 'react-i18next';
import {useConfirm} from '../components/Confirm.js';
import {dayAndTime} from '../components/dayAndTime.js';
import {useSnackbar} from '../components/Snackbar.js';
import {useServices} from '../services/useServices.js';
import {useStores} from '../storage/useStores.js';
import {clearMissed, clearReassessment, give, isEarly, refusalToGive, skip, snooze, takeBackLast} from './doseEdits.js';
import {SNOOZE_MIN} from './doses.js';

/** All that she can do to a dose. Each action says what it did, and offers Undo. */
export function useDoseActions(dose) {
  const {t} = useTranslation();
  const {clock} = useServices();
  const {doses} = useStores();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const name = dose.drugName;
  const about = (time) => ({name, time: dayAndTime(time, clock.now(), t)});

  function ask(question, time) {
    return confirm(t(`medTimer.questions.${question}`, {...about(time), returnObjects: true}));
  }

  async function edit(change, message) {
    const before = doses.get(dose.id);
    const isSaved = await doses.update(dose.id, change);
    if (isSaved) {
      showSnackbar(message, {onUndo: () => doses.update(dose.id, () => before)});
    }
    return isSaved;
  }

  return {
    /** Resolves to {isSaved}, or to the {error} that blocks it. */
    async give(givenAt = clock.now()) {
      const latest = doses.get(dose.id);
      const refusal = refusalToGive(latest, givenAt, clock.now());
      if (refusal) {
        return refusal;
      }
      const isMeant = !isEarly(latest, givenAt) || (await ask('giveEarly', latest.dueAt));
      const message = t('medTimer.did.give', about(givenAt));
      return {isSaved: isMeant && (await edit((current) => give(current, givenAt), message))};
    },

    async clearReassessment({givenAt, reassessAt}) {
      if (reassessAt <= clock.now() || (await ask('reassessEarly', reassessAt))) {
        await edit((current) => clearReassessment(current, givenAt, clock.now()), t('medTimer.did.reassess', {name}));
      }
    },

    async takeBackLast() {
      const {givenAt} = dose.administrations.at(-1);
      if (await ask('takeBack', givenAt)) {
        await edit(takeBackLast, t('medTimer.did.takeBack', about(givenAt)));
      }
    },

    remove: () => edit((current) => ({...current, isDeleted: true}), t('common.deleted', {name})),
    snooze: () => edit((current) => snooze(current, clock.now()), t('medTimer.did.snooze', {minutes: SNOOZE_MIN})),
    skip: () => edit(skip, t('medTimer.did.skip', about(dose.dueAt))),
    clearMissed: () => edit(clearMissed, t('medTimer.did.clearMissed')),
  };
}
