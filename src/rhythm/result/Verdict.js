import {useTranslation} from 'react-i18next';
import {Column} from '../../components/Layout.js';
import {Notice} from '../../components/Notice.js';
import {Text} from '../../components/Text.js';
import {Confidence} from './Confidence.js';
import {isDangerous} from './guess.js';

/** The likeliest rhythm and how sure that is. A result from history has no `findings`. */
export function Verdict({record, findings = []}) {
  const {t} = useTranslation();
  return (
    <Column gap={6}>
      <Text variant="label" tone="muted">
        {t('rhythm.result.possible')}
      </Text>
      <Text variant="heading">{t(`rhythm.names.${record.label}`)}</Text>
      <Confidence record={record} />
      {findings.length > 0 && (
        <Text>{t('rhythm.result.seen', {findings: findings.map((id) => t(`rhythm.findings.${id}`)).join(', ')})}</Text>
      )}
      {isDangerous(record) && <Notice tone="critical" text={t('rhythm.result.dangerous')} />}
    </Column>
  );
}
