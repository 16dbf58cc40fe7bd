import {useTranslation} from 'react-i18next';
import {Column} from '../../components/Layout.js';
import {Notice} from '../../components/Notice.js';
import {Text} from '../../components/Text.js';
import {Confidence} from './Confidence.js';
import {dangerousAlternate, isDangerous} from './guess.js';

function Danger({record}) {
  const {t} = useTranslation();
  if (isDangerous(record)) {
    return <Notice tone="critical" text={t('rhythm.result.dangerous')} />;
  }
  // The alternates are at the foot of the screen, too far down for this one.
  const alternate = dangerousAlternate(record);
  return (
    alternate && (
      <Notice
        tone="caution"
        title={t('rhythm.result.notRuledOut', {name: t(`rhythm.names.${alternate.label}`)})}
        text={t('rhythm.result.dangerous')}
      />
    )
  );
}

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
      <Danger record={record} />
    </Column>
  );
}
