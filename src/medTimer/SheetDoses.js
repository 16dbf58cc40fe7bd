import {useNavigation} from '@react-navigation/native';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../components/Button.js';
import {Column, Row} from '../components/Layout.js';
import {ListCard} from '../components/ListCard.js';
import {Section} from '../components/Section.js';
import {Text} from '../components/Text.js';
import {Touchable} from '../components/Touchable.js';
import {doseLine} from './doseLine.js';
import {DosePrompts} from './DosePrompts.js';
import {doseState, isWaiting, lastGivenAt} from './doses.js';
import {GivenButton} from './GivenButton.js';
import {useDoseActions} from './useDoseActions.js';
import {useDosesOf} from './useDoses.js';
import {useMinute} from './useMinute.js';
import {useSteadyOrder} from './useSteadyOrder.js';

const LEAST_SHOWN = 3;

function DoseRow({dose, now}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const actions = useDoseActions(dose);
  const state = doseState(dose, now);
  const {text, tone} = doseLine(dose, now, t);

  return (
    <Column style={styles.dose}>
      <Row wrap>
        <Touchable style={styles.words} onPress={() => navigate('Doses', {doseIds: [dose.id]})}>
          <Text variant="strong">{dose.drugName}</Text>
          <Text variant="small" tone={tone}>
            {text}
          </Text>
        </Touchable>
        {state !== 'given' && <GivenButton dose={dose} state={state} />}
      </Row>
      <DosePrompts dose={dose} actions={actions} />
    </Column>
  );
}

/** A patient's doses, with `doseId` first. Until she asks for all, it shows the most urgent few and any that waits. */
export const SheetDoses = memo(function SheetDoses({slotId, doseId}) {
  const {t} = useTranslation();
  const now = useMinute();
  const byUrgency = useSteadyOrder(useDosesOf(slotId));
  const doses = [...byUrgency.filter(({id}) => id === doseId), ...byUrgency.filter(({id}) => id !== doseId)];
  const [showsAll, setShowsAll] = useState(false);
  // One that she has just given stays, so that a double tap can't land on the next.
  const isInHand = (dose) => isWaiting(dose, now) || lastGivenAt(dose) === now;
  const few = doses.filter((dose, place) => place < LEAST_SHOWN || isInHand(dose));

  return (
    doses.length > 0 && (
      <Section title={t('medTimer.doses_other')}>
        <ListCard>
          {(showsAll ? doses : few).map((dose) => (
            <DoseRow key={dose.id} dose={dose} now={now} />
          ))}
          {few.length < doses.length && (
            <Button
              kind="text"
              label={showsAll ? t('medTimer.showFewer') : t('medTimer.showAll', {count: doses.length})}
              onPress={() => setShowsAll(!showsAll)}
            />
          )}
        </ListCard>
      </Section>
    )
  );
});

const styles = StyleSheet.create({
  dose: {paddingLeft: 16, paddingRight: 12, paddingVertical: 8},
  words: {flexGrow: 1, flexBasis: 110},
});
