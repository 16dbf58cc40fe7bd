import {useTranslation} from 'react-i18next';
import {useHasAccess} from '../billing/useAccess.js';
import {Button} from '../components/Button.js';
import {DamagedNotice} from '../components/DamagedNotice.js';
import {EmptyState} from '../components/EmptyState.js';
import {Column, Row} from '../components/Layout.js';
import {ListScreen} from '../components/ListScreen.js';
import {TitleBar} from '../components/TitleBar.js';
import {UnitNumbersNotice} from '../components/UnitNumbersNotice.js';
import {useEndShift} from '../patients/useEndShift.js';
import {useSlotIds} from '../patients/useSlots.js';
import {PatientCard} from './PatientCard.js';

function renderCard({item: slotId}) {
  return <PatientCard slotId={slotId} />;
}

export function SheetListScreen({navigation}) {
  const {t} = useTranslation();
  const slotIds = useSlotIds();
  const hasAccess = useHasAccess();
  const endShift = useEndShift();

  return (
    <>
      <TitleBar>
        <Button kind="text" label={t('brainSheet.templates.title')} onPress={() => navigation.navigate('Templates')} />
      </TitleBar>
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
        ListFooterComponent={
          slotIds.length > 0 && (
            <Row wrap>
              <Button
                kind="outlined"
                icon="account-voice"
                label={t('report.give')}
                onPress={() => navigation.navigate('Report')}
              />
              <Button kind="outlined" icon="exit-run" label={t('shift.end')} onPress={endShift} />
            </Row>
          )
        }
        add={{label: t('brainSheet.new'), onPress: () => navigation.navigate(hasAccess ? 'NewSheet' : 'Paywall')}}
      />
    </>
  );
}
