import {useTranslation} from 'react-i18next';
import {EmptyState} from '../components/EmptyState.js';
import {IconButton} from '../components/IconButton.js';
import {ListScreen} from '../components/ListScreen.js';
import {TitleBar} from '../components/TitleBar.js';
import {DoseCard} from './DoseCard.js';
import {DoseHistory} from './DoseHistory.js';
import {useDoses} from './useDoses.js';
import {useSteadyOrder} from './useSteadyOrder.js';

/** The doses that an alarm rang for. One alone comes with its history. */
export function DosesScreen({navigation, route}) {
  const {t} = useTranslation();
  const doses = useSteadyOrder(useDoses()).filter(({id}) => route.params.doseIds.includes(id));
  const isAlone = doses.length === 1;

  return (
    <>
      <TitleBar title={t('medTimer.doses', {count: doses.length})}>
        <IconButton
          icon="format-list-bulleted"
          label={t('medTimer.allDoses')}
          onPress={() => navigation.navigate('MedTimer', undefined, {pop: true})}
        />
      </TitleBar>
      <ListScreen
        data={doses}
        renderItem={({item: dose}) => <DoseCard dose={dose} opensForm={isAlone} />}
        ListEmptyComponent={<EmptyState icon="alarm-off" text={t('medTimer.gone')} />}
        ListFooterComponent={isAlone && <DoseHistory dose={doses[0]} />}
      />
    </>
  );
}
