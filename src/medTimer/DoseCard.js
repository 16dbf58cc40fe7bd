import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../components/Button.js';
import {Card} from '../components/Card.js';
import {Column, Row} from '../components/Layout.js';
import {MenuRow} from '../components/MenuRow.js';
import {SwipeToDelete} from '../components/SwipeToDelete.js';
import {useFromClock} from '../services/useFromClock.js';
import {DoseHeading} from './DoseHeading.js';
import {DosePrompts} from './DosePrompts.js';
import {doseStatus} from './doses.js';
import {DoseTiming} from './DoseTiming.js';
import {GivenButton} from './GivenButton.js';
import {useDoseActions} from './useDoseActions.js';

/** A dose with all that she can do to it. A tap opens its history, or its form if `opensForm`. */
export const DoseCard = memo(function DoseCard({dose, opensForm}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const actions = useDoseActions(dose);
  const status = useFromClock((now) => doseStatus(dose, now));
  const isOpen = status.state !== 'given';

  const openForm = () => navigate('DoseForm', {doseId: dose.id});
  const openHistory = () => navigate('Doses', {doseIds: [dose.id]});
  const menu = [
    isOpen && {
      label: t('medTimer.givenEarlier'),
      icon: 'history',
      onPress: () => navigate('GivenEarlier', {doseId: dose.id}),
    },
    dose.repeat && {label: t('medTimer.skip'), icon: 'debug-step-over', onPress: actions.skip},
    {label: isOpen ? t('common.edit') : t('medTimer.scheduleAgain'), icon: 'pencil-outline', onPress: openForm},
    {label: t('common.delete'), icon: 'delete-outline', onPress: actions.remove},
  ];

  return (
    <SwipeToDelete onDelete={actions.remove}>
      <Card flush>
        <MenuRow name={dose.drugName} actions={menu} onPress={opensForm ? openForm : openHistory}>
          <DoseHeading dose={dose} />
        </MenuRow>
        <Column style={styles.body}>
          <Row wrap>
            <Column style={styles.timing}>
              <DoseTiming dose={dose} status={status} />
            </Column>
            <Row wrap style={styles.buttons}>
              {status.canSnooze && (
                <Button
                  kind="text"
                  label={t('medTimer.snooze')}
                  aria-label={t('medTimer.snoozeNamed', {name: dose.drugName})}
                  onPress={actions.snooze}
                />
              )}
              {isOpen && <GivenButton dose={dose} state={status.state} />}
            </Row>
          </Row>
          <DosePrompts dose={dose} actions={actions} />
        </Column>
      </Card>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  body: {paddingHorizontal: 16, paddingBottom: 12},
  timing: {maxWidth: '100%'},
  buttons: {maxWidth: '100%', justifyContent: 'flex-end', marginLeft: 'auto'},
});
