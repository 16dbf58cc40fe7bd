import {useTranslation} from 'react-i18next';
import {ListCard} from '../../components/ListCard.js';
import {ListRow} from '../../components/ListRow.js';
import {Notice} from '../../components/Notice.js';
import {Section} from '../../components/Section.js';
import {Text} from '../../components/Text.js';
import {meaningsOf} from '../search/terms.js';
import {Source} from './Source.js';

export function AbbrDetail({entry}) {
  const {t} = useTranslation();
  const meanings = meaningsOf(entry);
  return (
    <>
      <Text role="heading" variant="result">
        {entry.key}
      </Text>
      {entry.doNotUse && (
        <Notice
          tone="caution"
          title={t('library.abbr.doNotUse')}
          text={t('library.abbr.write', {instead: entry.writeInstead})}
        />
      )}
      <Section title={t('library.abbr.meanings', {count: meanings.length})}>
        <ListCard>
          {meanings.map((meaning) => (
            <ListRow key={meaning} title={meaning} />
          ))}
        </ListCard>
      </Section>
      {meanings.length > 1 && <Notice text={t('library.abbr.ambiguous')} />}
      <Source source={entry.doNotUse && t('library.abbr.source')} />
    </>
  );
}
