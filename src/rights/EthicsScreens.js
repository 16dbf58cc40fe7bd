import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {searchByName} from '../../common/searchByName.js';
import topics from '../../json/ethicsTopics.json' with {type: 'json'};
import {Card} from '../components/Card.js';
import {EmptyState} from '../components/EmptyState.js';
import {ListRow} from '../components/ListRow.js';
import {ListScreen} from '../components/ListScreen.js';
import {SearchField} from '../components/SearchField.js';
import {Topic} from './Topic.js';

const WITH_WHOLE_TEXT = topics.map((topic) => ({
  topic,
  name: topic.name,
  aliases: [...topic.aliases, [topic.summary, ...topic.sections.flatMap(({points}) => points)].join(' ')],
}));

/** The topics that are about her words, then those that only mention them. */
function searchTopics(query) {
  return [
    ...new Set([...searchByName(topics, query), ...searchByName(WITH_WHOLE_TEXT, query).map(({topic}) => topic)]),
  ];
}

export function EthicsScreen({navigation}) {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');

  return (
    <ListScreen
      header={<SearchField label={t('ethics.search')} value={query} onChangeText={setQuery} />}
      gap={8}
      data={query.trim() ? searchTopics(query) : topics}
      renderItem={({item}) => (
        <Card flush>
          <ListRow title={item.name} onPress={() => navigation.navigate('EthicsTopic', {topicId: item.id})} />
        </Card>
      )}
      ListEmptyComponent={<EmptyState icon="magnify" text={t('ethics.noMatch')} />}
    />
  );
}

export function EthicsTopicScreen({route}) {
  const {t} = useTranslation();
  return <Topic topic={topics.find(({id}) => id === route.params.topicId)} source={t('ethics.source')} />;
}
