import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {v4 as uuid} from 'uuid';
import {weightEntry} from '../../common/weight.js';
import {useLeaveGuard} from '../components/useLeaveGuard.js';
import {useServices} from '../services/useServices.js';
import {useSettings} from '../storage/useSettings.js';
import {useDatabase} from '../storage/useStores.js';
import {createCode, endCode, hasStarted, startCode} from './code.js';
import {useRunningCodes} from './useCodes.js';

/**
 * The code that is running on this card, or a fresh one for `patient`, an optional {slotId, weight}.
 * `change((code, now) => changed)` edits it.
 *
 * Unlike other edits, these show before they are saved: an arrest can't wait for a disk. After one failed save the
 * code carries on in memory until she retries, so that no dialog comes between her and each step.
 */
export function useCode(card, patient) {
  const navigation = useNavigation();
  const {clock} = useServices();
  const {stores, open} = useDatabase();
  const {weightUnit} = useSettings();
  const blank = createCode({card, weight: weightEntry(null, weightUnit), ...patient});
  const [unstarted, setUnstarted] = useState(blank);
  const saved = useRunningCodes().find((running) => running.cardId === card.id);
  const [edited, setEdited] = useState(null);
  const [isUnsaved, setIsUnsaved] = useState(false);
  const leave = useLeaveGuard(isUnsaved);
  const code = edited ?? saved ?? unstarted;

  async function save(changed) {
    const isSaved = stores.codes.isReady() && (await stores.codes.put(changed));
    setIsUnsaved(!isSaved);
    if (isSaved && changed.endedAt !== null) {
      leave(() => navigation.replace('CodeLog', {codeId: changed.id}));
    } else if (isSaved) {
      setEdited((latest) => (latest === changed ? null : latest));
    }
  }

  function change(edit) {
    const changed = edit(code, clock.now());
    if (!hasStarted(changed)) {
      setUnstarted(changed);
      return;
    }
    const record = {...changed, id: changed.id ?? uuid()};
    setEdited(record);
    if (!isUnsaved) {
      save(record);
    }
  }

  async function retrySave() {
    await open();
    await save(code);
  }

  function startOver() {
    stores.codes.put(endCode(code, clock.now()));
    change((_old, now) => startCode(blank, now));
  }

  return {code, change, isUnsaved, retrySave, startOver};
}
