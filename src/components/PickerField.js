import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useServices} from '../services/useServices.js';
import {Field} from './Field.js';
import {Icon} from './Icon.js';
import {Text} from './Text.js';
import {Touchable} from './Touchable.js';

const ICONS = {date: 'calendar-outline', time: 'clock-outline'};

/** Shows `text`, and opens the phone's date or time picker at the Date `startAt`. */
export function PickerField({label, hint, error, mode, text, startAt, onPick}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {DatePicker} = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const shown = text ?? t('time.choose');

  function open() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function pick(date) {
    setIsOpen(false);
    onPick(date);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${shown}`}
        onPress={open}
        style={[styles.box, {borderColor: error ? colors.error : colors.outline, backgroundColor: colors.surface}]}
      >
        <Icon name={ICONS[mode]} tone="action" />
        <Text tone={text ? 'plain' : 'muted'} style={styles.text}>
          {shown}
        </Text>
      </Touchable>
      {isOpen && (
        <DatePicker title={label} mode={mode} value={startAt} onPick={pick} onCancel={() => setIsOpen(false)} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {flexDirection: 'row', alignItems: 'center', gap: 8, borderRadius: 12, borderWidth: 1, padding: 12},
  text: {flex: 1},
});
