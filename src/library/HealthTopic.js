import {useTranslation} from 'react-i18next';
import {ServerState} from '../api/ServerState.js';
import {useServerData} from '../api/useServerData.js';
import {Card} from '../components/Card.js';
import {Column} from '../components/Layout.js';
import {Section} from '../components/Section.js';
import {Text} from '../components/Text.js';

const ADVICE = ['selfCare', 'getHelp'];

function TopicCard({topic}) {
  const {t} = useTranslation();
  if (!topic) {
    return <Text tone="muted">{t('healthTopic.none')}</Text>;
  }
  return (
    <Card>
      <Text role="heading" variant="title">
        {topic.title}
      </Text>
      <Text>{topic.summary}</Text>
      {ADVICE.map((part) => (
        <Column key={part} gap={0}>
          <Text variant="label" tone="muted">
            {t(`healthTopic.${part}`)}
          </Text>
          <Text>{topic[part]}</Text>
        </Column>
      ))}
      <Text variant="small" tone="muted">
        {t('healthTopic.notice')}
      </Text>
    </Card>
  );
}

/** What she could tell a patient or a family about an ICD-10 code. */
export function HealthTopic({code}) {
  const {t} = useTranslation();
  const {data, error, reload} = useServerData('/health-topics', {params: {icd: code}, needsAccount: false});
  return (
    <Section title={t('healthTopic.title')}>
      {data ? <TopicCard topic={data.topic} /> : <ServerState inline={Boolean(error)} error={error} onRetry={reload} />}
    </Section>
  );
}
