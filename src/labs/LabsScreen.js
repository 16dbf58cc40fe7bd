import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {searchByName} from '../../common/searchByName.js';
import panels from '../../json/labPanels.json' with {type: 'json'};
import {Card} from '../components/Card.js';
import {EmptyState} from '../components/EmptyState.js';
import {ListRow} from '../components/ListRow.js';
import {ListScreen} from '../components/ListScreen.js';
import {SearchField} from '../components/SearchField.js';
import {AnalyteCard} from './AnalyteCard.js';
import {RangesHeader} from './RangesHeader.js';
import {useAnalytes} from './useAnalytes.js';

function PanelCard({panel}) {
  const navigation = useNavigation();
  return (
    <Card flush>
      <ListRow
        icon={panel.icon}
        title={panel.name}
        detail={panel.summary}
        onPress={() => navigation.navigate('LabPanel', {panelId: panel.id})}
      />
    </Card>
  );
}

function renderCard({item}) {
  return item.analyteIds ? <PanelCard panel={item} /> : <AnalyteCard analyte={item} />;
}

export function LabsScreen() {
  const {t} = useTranslation();
  const analytes = useAnalytes();
  const [query, setQuery] = useState('');

  return (
    <ListScreen
      header={<SearchField label={t('labs.search')} value={query} onChangeText={setQuery} />}
      gap={8}
      data={query.trim() ? searchByName([...panels, ...Object.values(analytes)], query) : panels}
      renderItem={renderCard}
      ListHeaderComponent={RangesHeader}
      ListEmptyComponent={<EmptyState icon="magnify" text={t('labs.noMatch')} />}
    />
  );
}
