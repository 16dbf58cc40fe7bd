import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button.js';
import {Column} from '../../components/Layout.js';
import {Section} from '../../components/Section.js';
import {Text} from '../../components/Text.js';
import {useCopy} from '../../components/useCopy.js';
import {HealthTopic} from '../HealthTopic.js';
import {Source} from './Source.js';

export function CodeDetail({entry}) {
  const {t} = useTranslation();
  const copy = useCopy();
  const isCommonCode = entry.body !== '';
  return (
    <>
      <Column gap={4}>
        <Text role="heading" variant="result">
          {entry.code}
        </Text>
        <Text variant="large">{entry.key}</Text>
      </Column>
      {isCommonCode && (
        <Section title={t('library.icd10.searchedAs')}>
          <Text>{entry.body}</Text>
        </Section>
      )}
      <Button
        kind="outlined"
        icon="content-copy"
        label={t('library.icd10.copy')}
        onPress={() => copy(`${entry.code} ${entry.key}`)}
      />
      <HealthTopic code={entry.code} />
      <Source source={t(isCommonCode ? 'library.icd10.source' : 'library.icd10.importedSource')} />
    </>
  );
}
