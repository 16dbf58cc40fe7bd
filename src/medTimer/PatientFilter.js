import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {Row} from '../components/Layout.js';
import {Tile} from '../components/Tile.js';
import {patientLabel} from '../patients/patientLabel.js';

/** One line that scrolls sideways, so that six patients don't push the doses off the screen. Null is everyone. */
export function PatientFilter({slots, value, onChange}) {
  const {t} = useTranslation();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false}>
      <Row role="radiogroup" aria-label={t('medTimer.filter')}>
        <Tile label={t('medTimer.everyone')} checked={value === null} onPress={() => onChange(null)} />
        {slots.map((slot) => (
          <Tile
            key={slot.id}
            label={patientLabel(slot, t)}
            checked={value === slot.id}
            onPress={() => onChange(slot.id)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}
