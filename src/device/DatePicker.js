import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet} from 'react-native';
import {Dialog} from '../components/Dialog.js';

// iOS takes the hour format from the locale, and this one counts to 24.
const IOS_24_HOUR_LOCALE = 'en-GB';

function AndroidDatePicker({mode, value, onPick, onCancel}) {
  // The library reopens its dialog when a prop changes, which would undo what she has dialled.
  const [picker] = useState(() => (
    <DateTimePicker mode={mode} value={value} is24Hour onValueChange={(_, date) => onPick(date)} onDismiss={onCancel} />
  ));
  return picker;
}

function IosDatePicker({title, mode, value, onPick, onCancel}) {
  const {t} = useTranslation();
  const [dialled, setDialled] = useState(value);
  return (
    <Dialog title={title} confirmLabel={t('common.set')} onConfirm={() => onPick(dialled)} onCancel={onCancel}>
      <DateTimePicker
        mode={mode}
        value={dialled}
        display="spinner"
        locale={mode === 'time' ? IOS_24_HOUR_LOCALE : undefined}
        onValueChange={(_, date) => setDialled(date)}
        style={styles.wheels}
      />
    </Dialog>
  );
}

/** Asks for a date or a time of day (`mode`), starting from the Date `value`, for as long as it is mounted. */
export const DatePicker = Platform.select({android: AndroidDatePicker, ios: IosDatePicker});

const styles = StyleSheet.create({
  wheels: {alignSelf: 'center'},
});
