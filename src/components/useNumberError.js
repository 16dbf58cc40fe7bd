import {useState} from 'react';
import {useTranslation} from 'react-i18next';

// "0" and "0." are on the way to 0.5.
const UNFINISHED = /^0*[.,]?0*$/;

/** NumberField's props for showing the error of `reading`, but not before she has had the chance to get it right. */
export function useNumberError(text, reading, isRequired) {
  const {t} = useTranslation();
  const [visit, setVisit] = useState('notYet');
  const isEmpty = reading.error === 'number.empty';
  const isDue = isEmpty ? isRequired && visit === 'left' : !(visit === 'typing' && UNFINISHED.test(text));

  return {
    error: reading.error && isDue ? t(reading.error, reading) : undefined,
    onFocus: () => setVisit('typing'),
    onBlur: () => setVisit('left'),
  };
}
