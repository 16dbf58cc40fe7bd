import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useJob} from '../../api/useJob.js';
import {useSettings} from '../../storage/useSettings.js';

const SCREENS = {quiz: 'StudyQuiz', explanation: 'StudyExplanation'};
// These open Sign-in or the Paywall by themselves, and she comes back to her topic.
const HANDLED_ELSEWHERE = ['api.signedOut', 'api.needsSubscription'];

/** `ask(topic)` has a quiz or an explanation written, and opens it. `problem` is the failed call, if it failed. */
export function useLessonRequest(kind) {
  const navigation = useNavigation();
  const {role} = useSettings();
  const job = useJob();
  const [state, setState] = useState({});

  async function ask(topic) {
    setState({isWaiting: true});
    const result = await job.run('/study', {kind, role, topic});
    if (result.isCancelled) {
      return;
    }
    setState(result.error && !HANDLED_ELSEWHERE.includes(result.error) ? {problem: result} : {});
    if (!result.error) {
      navigation.navigate(SCREENS[kind], {lesson: result.data});
    }
  }

  function reset() {
    job.cancel();
    setState({});
  }

  return {...state, ask, reset};
}
