import {useStore} from 'zustand';
import {filterTopic} from '../../../common/study/filterTopic.js';
import {mentionsPatient} from '../../patients/mentionsPatient.js';
import {useSlots} from '../../patients/useSlots.js';
import {useStores} from '../../storage/useStores.js';

/** `filterTopic`, knowing her patients' names. Null while any of those names can't be read. */
export function useTopicFilter() {
  const slots = useSlots();
  const knowsAllNames = useStore(useStores().slots, ({status, damagedCount}) => status === 'ready' && !damagedCount);
  return knowsAllNames ? (text) => filterTopic(text, (word) => mentionsPatient(word, slots)) : null;
}
