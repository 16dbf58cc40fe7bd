import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useHasAccess} from '../billing/useAccess.js';
import {Button} from '../components/Button.js';
import {DamagedNotice} from '../components/DamagedNotice.js';
import {EmptyState} from '../components/EmptyState.js';
import {Column, Row} from '../components/Layout.js';
import {ListScreen} from '../components/ListScreen.js';
import {UnitNumbersNotice} from '../components/UnitNumbersNotice.js';
import {useEndShift} from '../endShift/useEndShift.js';
import {useSheetIds} from '../patients/useSheets.js';
import {PatientCard} from './PatientCard.js';

function renderCard({item: slotId}) {
  return <PatientCard slotId={slotId} />;
}

function ListActions({hasPatients}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const endShift = useEndShift();
  const actions = [
    hasPatients && {icon: 'account-voice', label: t('report.give'), onPress: () => navigate('Report')},
    hasPatients && {icon: 'exit-run', label: t('shift.end'), onPress: endShift},
    {
      icon: 'file-document-multiple-outline',
      label: t('brainSheet.templates.title'),
      onPress: () => navigate('Templates'),
    },
  ];
  return (
    <Row wrap>
      {actions.filter(Boolean).map((action) => (
        <Button key={action.label} kind="outlined" style={styles.action} {...action} />
      ))}
    </Row>
  );
}

export function SheetListScreen({navigation}) {
  const {t} = useTranslation();
  const slotIds = useSheetIds();
  const hasAccess = useHasAccess();

  return (
    <ListScreen
      data={slotIds}
      keyExtractor={(slotId) => slotId}
      renderItem={renderCard}
      ListHeaderComponent={
        <Column>
          <DamagedNotice kind="slots" />
          <UnitNumbersNotice />
        </Column>
      }
      ListEmptyComponent={<EmptyState icon="clipboard-text-outline" text={t('brainSheet.empty')} />}
      ListFooterComponent={<ListActions hasPatients={slotIds.length > 0} />}
      add={{label: t('brainSheet.new'), onPress: () => navigation.navigate(hasAccess ? 'NewSheet' : 'Paywall')}}
    />
  );
}

const styles = StyleSheet.create({
  action: {flexGrow: 1},
});
