import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Icon} from '../components/Icon.js';
import {ListCard} from '../components/ListCard.js';
import {ListRow} from '../components/ListRow.js';
import {useLeftToChart} from '../toChart/useChartItems.js';
import {patientSummary} from './patientDetails.js';

export function SheetLinks({slot}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const leftToChart = useLeftToChart(slot);

  return (
    <ListCard>
      <ListRow
        title={t('toChart.title')}
        detail={t('toChart.left', {count: leftToChart})}
        onPress={() => navigate('ToChart', {slotId: slot.id})}
      />
      <ListRow
        title={t('brainSheet.details.title')}
        detail={patientSummary(slot, t)}
        end={<Icon name="pencil-outline" tone="action" />}
        onPress={() => navigate('PatientDetails', {slotId: slot.id})}
      />
    </ListCard>
  );
}
