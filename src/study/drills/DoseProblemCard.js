import {useTranslation} from 'react-i18next';
import {keepUnitsAttached} from '../../../common/formatDose.js';
import {Card} from '../../components/Card.js';
import {Column} from '../../components/Layout.js';
import {Text} from '../../components/Text.js';
import {doseFacts} from './doseFacts.js';

export function DoseProblemCard({problem}) {
  const {t} = useTranslation();
  return (
    <Card>
      <Text role="heading" variant="title">
        {t(`study.dose.${problem.kind}.question`)}
      </Text>
      {doseFacts(problem.inputs, t).map(({label, text}) => (
        <Column key={label} gap={0}>
          <Text variant="label" tone="muted">
            {label}
          </Text>
          <Text variant="strong">{keepUnitsAttached(text)}</Text>
        </Column>
      ))}
      <Text variant="small">{t(`study.dose.${problem.kind}.rounding`)}</Text>
      <Text variant="small" tone="muted">
        {t('study.dose.practiceOnly')}
      </Text>
    </Card>
  );
}
