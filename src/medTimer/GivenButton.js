import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../components/Button.js';
import {dayAndTime} from '../components/dayAndTime.js';
import {Dialog} from '../components/Dialog.js';
import {Text} from '../components/Text.js';
import {useServices} from '../services/useServices.js';
import {cooldownEndsAt, doseState, lastGivenAt} from './doses.js';
import {useDoseActions} from './useDoseActions.js';

/** Marks a dose given now, or warns that its cooldown blocks that. */
export function GivenButton({dose, state}) {
  const {t} = useTranslation();
  const {clock} = useServices();
  const actions = useDoseActions(dose);
  const [warning, setWarning] = useState(null);
  const name = dose.drugName;

  async function markGiven() {
    const now = clock.now();
    if (doseState(dose, now) === 'cooldown') {
      const [givenAt, freeAt] = [lastGivenAt(dose), cooldownEndsAt(dose)].map((time) => dayAndTime(time, now, t));
      setWarning(t('medTimer.tooSoon.text', {name, givenAt, freeAt}));
    } else {
      await actions.give(now);
    }
  }

  return (
    <>
      <Button
        kind={state === 'due' || state === 'overdue' ? 'filled' : 'outlined'}
        label={t('medTimer.given')}
        aria-label={t('medTimer.markGiven', {name})}
        onPress={markGiven}
      />
      {warning && (
        <Dialog title={t('medTimer.tooSoon.title')} cancelLabel={t('common.ok')} onCancel={() => setWarning(null)}>
          <Text>{warning}</Text>
        </Dialog>
      )}
    </>
  );
}
