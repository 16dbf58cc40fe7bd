import {useTranslation} from 'react-i18next';
import {TileChoice} from '../components/TileChoice.js';
import {patientLabel} from './patientLabel.js';
import {useSlots} from './useSlots.js';

/** This shift's patients as tiles. The value is a slot's id, or null for no patient. */
export function PatientPicker(props) {
  const {t} = useTranslation();
  const patients = useSlots().map((slot) => ({value: slot.id, label: patientLabel(slot, t)}));
  return (
    <TileChoice
      label={t('patient.choose')}
      options={[...patients, {value: null, label: t('patient.none')}]}
      {...props}
    />
  );
}
