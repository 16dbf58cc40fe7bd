import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Card} from '../components/Card.js';
import {EmptyState} from '../components/EmptyState.js';
import {ListRow} from '../components/ListRow.js';
import {ListScreen} from '../components/ListScreen.js';
import {patientLabel} from '../patients/patientLabel.js';
import {useSheets} from '../patients/useSheets.js';
import {useLeftToChart} from './useChartItems.js';

function PatientRow({slot}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const count = useLeftToChart(slot);
  return (
    <Card flush>
      <ListRow
        icon={count > 0 ? 'format-list-checks' : 'check'}
        title={patientLabel(slot, t)}
        detail={t('toChart.left', {count})}
        onPress={() => navigate('ToChart', {slotId: slot.id})}
      />
    </Card>
  );
}

export function ToChartPatientsScreen() {
  const {t} = useTranslation();
  return (
    <ListScreen
      gap={8}
      data={useSheets()}
      renderItem={({item: slot}) => <PatientRow slot={slot} />}
      ListEmptyComponent={<EmptyState icon="format-list-checks" text={t('toChart.empty')} />}
    />
  );
}
