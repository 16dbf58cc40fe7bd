import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card.js';
import {DamagedNotice} from '../../components/DamagedNotice.js';
import {dayAndTime} from '../../components/dayAndTime.js';
import {EmptyState} from '../../components/EmptyState.js';
import {ListScreen} from '../../components/ListScreen.js';
import {MenuRow} from '../../components/MenuRow.js';
import {useSnackbar} from '../../components/Snackbar.js';
import {SwipeToDelete} from '../../components/SwipeToDelete.js';
import {Text} from '../../components/Text.js';
import {useServices} from '../../services/useServices.js';
import {useRecords, useStores} from '../../storage/useStores.js';
import {EducationalBanner} from '../EducationalBanner.js';
import {Confidence} from '../result/Confidence.js';

function HistoryCard({record, onOpen}) {
  const {t} = useTranslation();
  const {clock} = useServices();
  const {rhythmResults} = useStores();
  const showSnackbar = useSnackbar();
  const name = t(`rhythm.names.${record.label}`);
  const details = [
    dayAndTime(record.capturedAt, clock.now(), t),
    record.rateBpm !== null && `${record.rateBpm} ${t('rhythm.units.bpm')}`,
  ];

  async function deleteRecord() {
    if (await rhythmResults.remove(record.id)) {
      showSnackbar(t('common.deleted', {name}), {onUndo: () => rhythmResults.put(record)});
    }
  }

  return (
    <SwipeToDelete onDelete={deleteRecord}>
      <Card flush>
        <MenuRow
          name={name}
          onPress={onOpen}
          actions={[{label: t('common.delete'), icon: 'delete-outline', onPress: deleteRecord}]}
        >
          <Text variant="strong">{name}</Text>
          <Text variant="small" tone="muted">
            {details.filter(Boolean).join(' · ')}
          </Text>
          <Confidence record={record} />
        </MenuRow>
      </Card>
    </SwipeToDelete>
  );
}

export function HistoryScreen({navigation}) {
  const {t} = useTranslation();
  const records = [...useRecords('rhythmResults')].sort((a, b) => b.capturedAt - a.capturedAt);
  return (
    <ListScreen
      header={<EducationalBanner />}
      data={records}
      renderItem={({item}) => (
        <HistoryCard record={item} onOpen={() => navigation.navigate('SavedRhythm', {id: item.id})} />
      )}
      ListHeaderComponent={<DamagedNotice kind="rhythmResults" />}
      ListEmptyComponent={
        <EmptyState
          icon="history"
          text={t('rhythm.history.empty')}
          action={{label: t('rhythm.history.readOne'), onPress: navigation.goBack}}
        />
      }
    />
  );
}
