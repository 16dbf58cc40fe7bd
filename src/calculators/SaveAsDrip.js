import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {Button} from '../components/Button.js';
import {Dialog} from '../components/Dialog.js';
import {PatientData} from '../lock/PatientData.js';
import {PatientPicker} from '../patients/PatientPicker.js';
import {useSlotIds} from '../patients/useSlots.js';

/** Opens a sheet's drip form with the calculation filled in. A weight typed for no patient is left behind. */
export function SaveAsDrip({form: {infusion, weight}, solveFor, slot}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const hasPatients = useSlotIds().length > 0;
  const [isChoosing, setIsChoosing] = useState(false);
  if (!hasPatients) {
    return null;
  }

  function start() {
    Keyboard.dismiss();
    if (slot) {
      navigate('SheetDrip', {slotId: slot.id, calculation: {infusion, solveFor, weight}});
    } else {
      setIsChoosing(true);
    }
  }

  function choose(slotId) {
    setIsChoosing(false);
    if (slotId) {
      navigate('SheetDrip', {slotId, calculation: {infusion, solveFor}});
    }
  }

  return (
    <>
      <Button kind="outlined" icon="water-plus-outline" label={t('calculators.saveAsDrip.label')} onPress={start} />
      {isChoosing && (
        <PatientData>
          <Dialog title={t('calculators.patient.question')} onCancel={() => setIsChoosing(false)}>
            <PatientPicker hint={t('calculators.saveAsDrip.hint')} value={null} onChange={choose} />
          </Dialog>
        </PatientData>
      )}
    </>
  );
}
