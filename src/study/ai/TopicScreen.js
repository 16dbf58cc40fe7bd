import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import topicsByRole from '../../../json/study/topics.json' with {type: 'json'};
import {ServerStateScreen} from '../../api/ServerStateScreen.js';
import {useSession} from '../../api/useSession.js';
import {Notice} from '../../components/Notice.js';
import {Screen} from '../../components/Screen.js';
import {TextField} from '../../components/TextField.js';
import {TileChoice} from '../../components/TileChoice.js';
import {useSettings} from '../../storage/useSettings.js';
import {LessonProblem} from './LessonProblem.js';
import {SendBar} from './SendBar.js';
import {useLessonRequest} from './useLessonRequest.js';
import {useTopicFilter} from './useTopicFilter.js';
import {Waiting} from './Waiting.js';

function topicOptions(role) {
  const {topics} = topicsByRole.find(({roles}) => roles.includes(role)) ?? topicsByRole[0];
  return topics.map((topic) => ({value: topic, label: topic}));
}

export function TopicScreen({route}) {
  const {kind} = route.params;
  const {t} = useTranslation();
  const {role} = useSettings();
  const {isSignedIn} = useSession();
  const filter = useTopicFilter();
  const {isWaiting, problem, ask, reset} = useLessonRequest(kind);
  const [picked, setPicked] = useState(null);
  const [text, setText] = useState('');
  const outgoing = picked || !filter ? {topic: picked} : filter(text);
  const send = () => ask(outgoing.topic);

  function type(typed) {
    setText(typed);
    setPicked(null);
  }

  if (!isSignedIn) {
    return <ServerStateScreen error="api.signedOut" />;
  }
  if (isWaiting) {
    return <Waiting kind={kind} onCancel={reset} />;
  }
  if (problem) {
    return <LessonProblem problem={problem} onRetry={send} onChangeTopic={reset} />;
  }
  return (
    <Screen footer={<SendBar label={t(`study.${kind}.start`)} outgoing={outgoing} onSend={send} />}>
      {filter ? (
        <TextField
          label={t('study.topic.own')}
          hint={t('study.topic.hint')}
          value={text}
          onChangeText={type}
          autoCapitalize="none"
          returnKeyType="done"
        />
      ) : (
        <Notice text={t('study.topic.namesUnknown')} />
      )}
      <TileChoice label={t('study.topic.label')} options={topicOptions(role)} value={picked} onChange={setPicked} />
    </Screen>
  );
}
