import {useState} from 'react';
import {useLeaveGuard} from './useLeaveGuard.js';

/** What a form screen holds. `change` sets some fields, and leaving with changes asks first, except through `leave`. */
export function useForm(initialEntry) {
  const [untouched] = useState(initialEntry);
  const [entry, setEntry] = useState(untouched);
  const leave = useLeaveGuard(JSON.stringify(entry) !== JSON.stringify(untouched));

  function change(fields) {
    setEntry((before) => ({...before, ...fields}));
  }

  return {entry, change, leave};
}
