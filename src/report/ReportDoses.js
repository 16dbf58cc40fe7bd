import {useTranslation} from 'react-i18next';
import {Card} from '../components/Card.js';
import {dayAndTime} from '../components/dayAndTime.js';
import {Column} from '../components/Layout.js';
import {Section} from '../components/Section.js';
import {Text} from '../components/Text.js';
import {doseLine} from '../medTimer/doseLine.js';
import {doseState, lastGivenAt, openReassessments} from '../medTimer/doses.js';
import {orderSummary} from '../medTimer/orderSummary.js';
import {useDosesOf} from '../medTimer/useDoses.js';
import {useMinute} from '../medTimer/useMinute.js';

function ReportDose({dose, now}) {
  const {t} = useTranslation();
  const {text, tone} = doseLine(dose, now, t);
  const givenAt = lastGivenAt(dose);
  const when = (time) => ({time: dayAndTime(time, now, t)});

  return (
    <Column gap={0}>
      <Text variant="strong">{`${dose.drugName} · ${orderSummary(dose, t)}`}</Text>
      {givenAt !== null && doseState(dose, now) !== 'given' && (
        <Text variant="small">{t('medTimer.times.lastGivenAt', when(givenAt))}</Text>
      )}
      <Text variant="small" tone={tone}>
        {text}
      </Text>
      {openReassessments(dose).map(({reassessAt}) => (
        <Text key={reassessAt} variant="small" tone="caution">
          {t('report.reassess', when(reassessAt))}
        </Text>
      ))}
    </Column>
  );
}

export function ReportDoses({slotId}) {
  const {t} = useTranslation();
  const now = useMinute();
  const doses = useDosesOf(slotId);
  return (
    doses.length > 0 && (
      <Section title={t('medTimer.doses_other')}>
        <Card>
          {doses.map((dose) => (
            <ReportDose key={dose.id} dose={dose} now={now} />
          ))}
        </Card>
      </Section>
    )
  );
}
