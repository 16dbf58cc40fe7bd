import {useState} from 'react';
import {v4 as uuid} from 'uuid';
import {useServices} from '../services/useServices.js';
import {useStores} from '../storage/useStores.js';
import {useLeaveGuard} from './useLeaveGuard.js';

/** A form that saves itself on each change: the stored record `id` of that kind, or a new one made from `blank`. */
export function useDraft(kind, id, blank) {
  const {clock} = useServices();
  const records = useStores()[kind];
  const [draft, setDraft] = useState(() => records.get(id) ?? {...blank, id: uuid()});
  const [hasFailed, setHasFailed] = useState(false);
  const leave = useLeaveGuard(hasFailed);

  async function change(fields) {
    const changed = {...draft, ...fields, updatedAt: clock.now()};
    setDraft(changed);
    const isSaved = await records.put(changed);
    setHasFailed(!isSaved);
    return isSaved;
  }

  async function saveAndLeave() {
    if (await change({})) {
      leave();
    }
  }

  return {draft, change, saveAndLeave};
}
