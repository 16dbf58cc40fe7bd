import {useTranslation} from 'react-i18next';
import {ListCard} from '../../components/ListCard.js';
import {ListRow} from '../../components/ListRow.js';
import {Section} from '../../components/Section.js';
import {Text} from '../../components/Text.js';
import {formatConfidence} from './guess.js';

export function Alternates({record: {alternates}}) {
  const {t} = useTranslation();
  if (alternates.length === 0) {
    return null;
  }
  return (
    <Section title={t('rhythm.result.alternates')}>
      <ListCard>
        {alternates.map((guess) => (
          <ListRow
            key={guess.label}
            accessible
            title={t(`rhythm.names.${guess.label}`)}
            end={<Text>{formatConfidence(guess)}</Text>}
          />
        ))}
      </ListCard>
    </Section>
  );
}
