import {useServices} from '../../services/useServices.js';
import {useRecord, useStores} from '../../storage/useStores.js';
import {recordAnswer} from './schedule.js';

/** What she has learned of one deck. `saveAnswer` resolves to whether it was saved. */
export function useProgress(deck) {
  const {clock} = useServices();
  const {studyProgress} = useStores();
  const progress = useRecord('studyProgress', deck)?.cards ?? {};

  function saveAnswer(cardId, isRight) {
    return studyProgress.put({id: deck, cards: recordAnswer(progress, cardId, isRight, clock.now())});
  }

  return {progress, saveAnswer};
}
