import {useTranslation} from 'react-i18next';
import {keepUnitsAttached} from '../../../common/formatDose.js';
import {DamagedNotice} from '../../components/DamagedNotice.js';
import {dayAndTime} from '../../components/dayAndTime.js';
import {EmptyState} from '../../components/EmptyState.js';
import {ListScreen} from '../../components/ListScreen.js';
import {RecordCard} from '../../components/RecordCard.js';
import {Text} from '../../components/Text.js';
import {useServices} from '../../services/useServices.js';
import {useRecords} from '../../storage/useStores.js';
import {EducationalBanner} from '../EducationalBanner.js';
import {Confidence} from '../result/Confidence.js';

function HistoryCard({record, onOpen}) {
  const {t} = useTranslation();
  const {clock} = useServices();
  const name = t(`rhythm.names.${record.label}`);
  const details = [
    dayAndTime(record.capturedAt, clock.now(), t),
    record.rateBpm !== null && `${record.rateBpm} ${t('rhythm.units.bpm')}`,
  ];

  return (
    <RecordCard kind="rhythmResults" record={record} name={name} onPress={onOpen}>
      <Text variant="strong">{name}</Text>
      <Text variant="small" tone="muted">
        {keepUnitsAttached(details.filter(Boolean).join(' · '))}
      </Text>
      <Confidence record={record} />
    </RecordCard>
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
