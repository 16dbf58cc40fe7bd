import {useTranslation} from 'react-i18next';
import {TextField} from '../../components/TextField.js';
import {Tile} from '../../components/Tile.js';
import {PatientPicker} from '../../patients/PatientPicker.js';

/** One of her patients, or a new one with only a room, who will be saved as `newSlotId`. */
export function PatientField({entry: {slotId, room}, newSlotId, onChange, error}) {
  const {t} = useTranslation();
  const isNew = slotId === newSlotId;
  return (
    <>
      <PatientPicker value={slotId} onChange={(id) => onChange({slotId: id})} error={error}>
        <Tile label={t('medTimer.form.newPatient')} checked={isNew} onPress={() => onChange({slotId: newSlotId})} />
      </PatientPicker>
      {isNew && (
        <TextField
          label={t('brainSheet.details.room')}
          hint={t('medTimer.form.roomHint')}
          value={room}
          onChangeText={(text) => onChange({room: text})}
          autoCapitalize="words"
          maxLength={20}
          autoFocus
        />
      )}
    </>
  );
}
