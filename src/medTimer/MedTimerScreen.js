import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AlarmBanner} from '../alarms/AlarmBanner.js';
import {AlarmsButton} from '../alarms/AlarmsButton.js';
import {SetUntilNote} from '../alarms/SetUntilNote.js';
import {Button} from '../components/Button.js';
import {EmptyState} from '../components/EmptyState.js';
import {Column, Row} from '../components/Layout.js';
import {ListScreen} from '../components/ListScreen.js';
import {TitleBar} from '../components/TitleBar.js';
import {useEndShift} from '../endShift/useEndShift.js';
import {useDeletePatient} from '../patients/useDeletePatient.js';
import {useSlots} from '../patients/useSlots.js';
import {DoseCard} from './DoseCard.js';
import {PatientFilter} from './PatientFilter.js';
import {useDoses} from './useDoses.js';
import {useRecentOrders} from './useRecentOrders.js';
import {useSteadyOrder} from './useSteadyOrder.js';

function renderCard({item: dose}) {
  return <DoseCard dose={dose} />;
}

/** Everyone's doses, or at first only those of the slot `filterBy`. */
export function MedTimerScreen({navigation, route}) {
  const {t} = useTranslation();
  const slots = useSlots();
  const doses = useSteadyOrder(useDoses());
  const [recentOrders] = useRecentOrders();
  const [chosenId, setChosenId] = useState(route.params?.filterBy ?? null);
  const chosen = slots.find(({id}) => id === chosenId);
  const deletePatient = useDeletePatient(chosenId);
  const endShift = useEndShift();
  const isOnShift = [slots, doses, recentOrders].some((list) => list.length > 0);

  return (
    <>
      <TitleBar>
        <AlarmsButton />
      </TitleBar>
      <ListScreen
        header={slots.length > 0 && <PatientFilter slots={slots} value={chosen?.id ?? null} onChange={setChosenId} />}
        data={chosen ? doses.filter(({slotId}) => slotId === chosen.id) : doses}
        renderItem={renderCard}
        initialNumToRender={6}
        ListHeaderComponent={
          <Column>
            <AlarmBanner always />
          </Column>
        }
        ListEmptyComponent={
          <EmptyState icon="alarm" text={chosen ? t('medTimer.emptyForPatient') : t('medTimer.empty')} />
        }
        ListFooterComponent={
          <Column>
            <SetUntilNote kind="dose" />
            <Row wrap>
              {isOnShift && <Button kind="outlined" icon="exit-run" label={t('shift.end')} onPress={endShift} />}
              {chosen?.isBare && <Button kind="text" label={t('medTimer.deletePatient')} onPress={deletePatient} />}
            </Row>
          </Column>
        }
        // Not the floating button, which would sit over a card's Mark given, where a near miss logs a dose.
        footer={
          <Button
            icon="plus"
            label={t('medTimer.add')}
            onPress={() => navigation.navigate('DoseForm', {slotId: chosen?.id})}
          />
        }
      />
    </>
  );
}
