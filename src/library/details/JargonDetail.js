import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card.js';
import {Section} from '../../components/Section.js';
import {Text} from '../../components/Text.js';
import {Source} from './Source.js';

export function JargonDetail({entry}) {
  const {t} = useTranslation();
  return (
    <>
      <Text variant="heading">{entry.key}</Text>
      <Section title={t('library.jargon.plainWords')}>
        <Card>
          <Text variant="large">{entry.body}</Text>
        </Card>
      </Section>
      {entry.aliases && (
        <Section title={t('library.alsoCalled')}>
          <Text>{entry.aliases.join('; ')}</Text>
        </Section>
      )}
      <Source />
    </>
  );
}
