import {useTranslation} from 'react-i18next';
import {keepUnitsAttached} from '../../common/formatDose.js';
import {Card} from '../components/Card.js';
import {Column} from '../components/Layout.js';
import {Notice} from '../components/Notice.js';
import {Section} from '../components/Section.js';
import {Text} from '../components/Text.js';

/** An answer's cautions in full, and its formula with her numbers in it. */
export function AnswerDetails({answer}) {
  const {t} = useTranslation();
  if (answer.error) {
    return null;
  }
  return (
    <>
      {answer.cautions.map((caution) => (
        <Notice
          key={caution.message}
          tone={caution.isWarning ? 'caution' : 'muted'}
          text={t(`${caution.message}.text`, caution)}
        />
      ))}
      <Section title={t('calculators.working.title')}>
        <Card>
          {answer.working.map(({name, sum}) => (
            <Column key={name} gap={0}>
              <Text variant="label" tone="muted">
                {t(`calculators.working.${name}`)}
              </Text>
              <Text>{keepUnitsAttached(sum)}</Text>
            </Column>
          ))}
        </Card>
        <Text variant="small" tone="muted">
          {t('calculators.working.verify')}
        </Text>
      </Section>
    </>
  );
}
