import {useTranslation} from 'react-i18next';
import groups from '../../json/codeCardGroups.json' with {type: 'json'};
import {Card} from '../components/Card.js';
import {DamagedNotice} from '../components/DamagedNotice.js';
import {dayAndTime} from '../components/dayAndTime.js';
import {Column} from '../components/Layout.js';
import {ListCard} from '../components/ListCard.js';
import {ListRow} from '../components/ListRow.js';
import {ListScreen} from '../components/ListScreen.js';
import {Section} from '../components/Section.js';
import {useServices} from '../services/useServices.js';
import {RunningCodeBanner} from './RunningCodeBanner.js';
import {useFinishedCodes} from './useCodes.js';

function FinishedLog({code, onPress}) {
  const {t} = useTranslation();
  const {clock} = useServices();
  return (
    <Card flush>
      <ListRow
        icon="text-box-outline"
        title={t('codeCards.log.of', {title: code.title})}
        detail={dayAndTime(code.startedAt, clock.now(), t)}
        onPress={onPress}
      />
    </Card>
  );
}

export function CodeCardsScreen({navigation}) {
  const {t} = useTranslation();
  const finished = useFinishedCodes();

  const cards = (
    <Column gap={16}>
      <RunningCodeBanner />
      {groups.map((group) => (
        <Section key={group.title} title={group.title}>
          <ListCard>
            {group.cards.map(({id, ...row}) => (
              <ListRow key={id} {...row} onPress={() => navigation.navigate('CodeCard', {cardId: id})} />
            ))}
          </ListCard>
        </Section>
      ))}
      <DamagedNotice kind="codes" />
      {finished.length > 0 && <Section title={t('codeCards.log.finished')} />}
    </Column>
  );

  return (
    <ListScreen
      data={finished}
      ListHeaderComponent={cards}
      renderItem={({item}) => (
        <FinishedLog code={item} onPress={() => navigation.navigate('CodeLog', {codeId: item.id})} />
      )}
    />
  );
}
