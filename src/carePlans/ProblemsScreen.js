import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import problems from '../../json/nursingProblems.json' with {type: 'json'};
import {Button} from '../components/Button.js';
import {Card} from '../components/Card.js';
import {EmptyState} from '../components/EmptyState.js';
import {ListRow} from '../components/ListRow.js';
import {ListScreen} from '../components/ListScreen.js';
import {SearchField} from '../components/SearchField.js';
import {searchProblems} from './carePlan.js';

export function ProblemsScreen({navigation}) {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const startPlan = (problemId) => navigation.replace('CarePlan', {problemId});

  return (
    <ListScreen
      header={<SearchField label={t('carePlans.search')} value={query} onChangeText={setQuery} />}
      footer={<Button kind="outlined" label={t('carePlans.startBlank')} onPress={() => startPlan(null)} />}
      gap={8}
      data={query.trim() ? searchProblems(query) : problems}
      renderItem={({item}) => (
        <Card flush>
          <ListRow title={item.name} detail={item.aliases.join(', ')} onPress={() => startPlan(item.id)} />
        </Card>
      )}
      ListEmptyComponent={<EmptyState icon="magnify" text={t('carePlans.noMatch')} />}
    />
  );
}
