import dayjs from 'dayjs';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatTime} from '../../common/time.js';
import {FormField} from '../components/FormField.js';
import {IconButton} from '../components/IconButton.js';
import {Column, Row} from '../components/Layout.js';
import {PickerField} from '../components/PickerField.js';
import {useServices} from '../services/useServices.js';

function TimeOfDayField({field: {label}, value, onChange}) {
  const {t} = useTranslation();
  const now = dayjs(useServices().clock.now());
  const [hour, minute] = (value || formatTime(now)).split(':').map(Number);

  return (
    <Row style={styles.besideBox}>
      <Column fill>
        <PickerField
          mode="time"
          label={label}
          text={value || null}
          startAt={now.hour(hour).minute(minute).toDate()}
          onPick={(date) => onChange(formatTime(date))}
        />
      </Column>
      {value !== '' && <IconButton icon="close" label={t('notes.clear', {label})} onPress={() => onChange('')} />}
    </Row>
  );
}

/** A note has the fields of any form, and times of day as well. */
export function NoteField({field, ...props}) {
  const {t} = useTranslation();
  if (field.kind === 'time') {
    return <TimeOfDayField field={field} {...props} />;
  }
  // Unmarked, a set of vital signs under an empty field could pass for her patient's.
  const hint = field.hint && t('notes.example', {example: field.hint});
  return <FormField field={{...field, hint}} {...props} />;
}

const styles = StyleSheet.create({
  besideBox: {alignItems: 'flex-end'},
});
