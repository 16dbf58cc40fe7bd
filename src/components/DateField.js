import dayjs from 'dayjs';
import {formatDate} from '../../common/time.js';
import {useServices} from '../services/useServices.js';
import {PickerField} from './PickerField.js';

/** Edits a 'YYYY-MM-DD' date, or null. It is read from the picker's local fields, so no time zone can shift it. */
export function DateField({value, onChange, ...props}) {
  const {clock} = useServices();
  return (
    <PickerField
      mode="date"
      text={value && formatDate(value)}
      startAt={dayjs(value ?? clock.now()).toDate()}
      onPick={(date) => onChange(dayjs(date).format('YYYY-MM-DD'))}
      {...props}
    />
  );
}
