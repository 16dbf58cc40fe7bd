import {useTranslation} from 'react-i18next';
import {ADULT_AGE, isChild} from '../../common/age.js';
import {weightEntry} from '../../common/weight.js';
import {DosingWeightField} from '../calculators/fields/DosingWeightField.js';
import {Notice} from '../components/Notice.js';
import {useLock} from '../lock/useLock.js';
import {patientLabel} from '../patients/patientLabel.js';
import {PatientPicker} from '../patients/PatientPicker.js';
import {useSlots} from '../patients/useSlots.js';

/** The weight to dose by: typed, or from a sheet. No other part of a card reads the patients. */
export function CodeWeight({code, audience, change}) {
  const {t} = useTranslation();
  const {isLocked} = useLock();
  const allSlots = useSlots();
  const slots = isLocked ? [] : allSlots;
  const slot = slots.find(({id}) => id === code.slotId);
  const isWrongAge = Boolean(slot?.age) && audience === (isChild(slot.age) ? 'adult' : 'child');

  function choosePatient(slotId) {
    const weightKg = slots.find(({id}) => id === slotId)?.weightKg ?? null;
    if (slotId !== null || slot) {
      change((before) => ({...before, slotId, weight: weightEntry(weightKg, before.weight.unit)}));
    }
  }

  return (
    <>
      {isWrongAge && (
        <Notice tone="caution" text={t(`codeCards.wrongAge.${audience}`, {patient: patientLabel(slot, t)})} />
      )}
      <DosingWeightField
        entry={code.weight}
        slot={slot}
        age={slot?.age ?? (audience === 'adult' ? ADULT_AGE : null)}
        onChange={(weight) => change((before) => ({...before, weight}))}
      />
      {slots.length > 0 && <PatientPicker value={slot?.id ?? null} onChange={choosePatient} />}
    </>
  );
}
