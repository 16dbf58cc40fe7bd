import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {Dialog} from '../../components/Dialog.js';
import {PatientData} from '../../lock/PatientData.js';
import {patientLabel} from '../../patients/patientLabel.js';
import {PatientPicker} from '../../patients/PatientPicker.js';
import {useSlotIds} from '../../patients/useSlots.js';
import {Chosen} from './Chosen.js';

export function PatientChoice({slot, onChange}) {
  const {t} = useTranslation();
  const hasPatients = useSlotIds().length > 0;
  const [isChoosing, setIsChoosing] = useState(false);
  if (!hasPatients) {
    return null;
  }

  function open() {
    Keyboard.dismiss();
    setIsChoosing(true);
  }

  function choose(slotId) {
    setIsChoosing(false);
    onChange(slotId);
  }

  return (
    <PatientData>
      <Chosen
        icon="bed-outline"
        name={slot ? patientLabel(slot, t) : t('patient.none')}
        changeLabel={t('calculators.patient.change')}
        onChange={open}
      />
      {isChoosing && (
        <Dialog title={t('calculators.patient.question')} onCancel={() => setIsChoosing(false)}>
          <PatientPicker hint={t('calculators.patient.hint')} value={slot?.id ?? null} onChange={choose} />
        </Dialog>
      )}
    </PatientData>
  );
}
