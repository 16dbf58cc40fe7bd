import {useTranslation} from 'react-i18next';
import {useServices} from '../services/useServices.js';
import {dayAndTime} from './dayAndTime.js';
import {PickerField} from './PickerField.js';

/** Shows the time `value` with its day. `onChange` gets {hour, minute}: only the caller knows which day that means. */
export function TimeField({value, onChange, ...props}) {
  const {t} = useTranslation();
  const now = useServices().clock.now();
  return (
    <PickerField
      mode="time"
      text={value === null ? null : dayAndTime(value, now, t)}
      startAt={new Date(value ?? now)}
      onPick={(date) => onChange({hour: date.getHours(), minute: date.getMinutes()})}
      {...props}
    />
  );
}
