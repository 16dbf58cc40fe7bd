import {useTranslation} from 'react-i18next';
import {IconButton} from '../components/IconButton.js';
import {ListCard} from '../components/ListCard.js';
import {ListRow} from '../components/ListRow.js';
import {Section} from '../components/Section.js';
import {Text} from '../components/Text.js';
import {useDayAndTime} from '../components/useDayAndTime.js';
import {useDoseActions} from './useDoseActions.js';

export function DoseHistory({dose}) {
  const {t} = useTranslation();
  const dayAndTime = useDayAndTime();
  const {takeBackLast} = useDoseActions(dose);
  const line = (name, time) => time !== null && t(`medTimer.times.${name}`, {time: dayAndTime(time)});

  const given = dose.administrations.map(({givenAt, dueAt, reassessedAt}, index, all) => ({
    at: givenAt,
    icon: 'check',
    title: line('givenAt', givenAt),
    detail: [line('dueAt', dueAt), line('reassessedAt', reassessedAt)].filter(Boolean).join('\n'),
    end: index === all.length - 1 && (
      <IconButton icon="undo" label={t('medTimer.history.takeBack')} onPress={takeBackLast} />
    ),
  }));
  const notGiven = dose.notGiven.map(({dueAt}) => ({
    at: dueAt,
    icon: 'minus-circle-outline',
    title: t('medTimer.history.notGiven'),
    detail: line('dueAt', dueAt),
  }));
  const newestFirst = [...given, ...notGiven].sort((a, b) => b.at - a.at);

  return (
    <Section title={t('medTimer.history.title')}>
      {newestFirst.length === 0 ? (
        <Text tone="muted">{t('medTimer.history.empty')}</Text>
      ) : (
        <ListCard>
          {newestFirst.map(({at, ...row}, index) => (
            <ListRow key={`${at}:${index}`} {...row} />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
