import {useTranslation} from 'react-i18next';
import {keepUnitsAttached} from '../../common/formatDose.js';
import {DripLines} from '../brainSheet/drips/DripLines.js';
import {RowValue} from '../brainSheet/rows/RowValue.js';
import {Card} from '../components/Card.js';
import {dayAndTime} from '../components/dayAndTime.js';
import {Column} from '../components/Layout.js';
import {Section} from '../components/Section.js';
import {Text} from '../components/Text.js';
import {isCritical} from '../labs/flag.js';
import {withWhoseLimit} from '../labs/flagLook.js';
import {useAnalytes} from '../labs/useAnalytes.js';
import {useMinute} from '../medTimer/useMinute.js';
import {useLoggedDosesOf} from '../patients/useLoggedDosesOf.js';
import {describeChange, shiftChanges} from './changes.js';
import {ReportDoses} from './ReportDoses.js';
import {reportRows} from './reportRows.js';

function Rows({slot, section}) {
  const {t} = useTranslation();
  const rows = reportRows(slot).filter((row) => row.section === section);
  return (
    rows.length > 0 && (
      <Section title={t(`brainSheet.sections.${section}`)}>
        <Card>
          {rows.map((row) => (
            <Column key={row.key} gap={0}>
              <Text variant="small" tone="muted">
                {row.label}
              </Text>
              {row.kind === 'drip' ? <DripLines slot={slot} /> : <RowValue slotId={slot.id} row={row} />}
            </Column>
          ))}
        </Card>
      </Section>
    )
  );
}

function Change({change, now}) {
  const {t} = useTranslation();
  const {title, detail} = describeChange(change, t);
  return (
    <Column gap={0}>
      <Text variant="strong" tone={isCritical(change.flag) ? 'critical' : 'plain'}>
        {keepUnitsAttached(title)}
      </Text>
      <Text variant="small" tone="muted">
        {withWhoseLimit([dayAndTime(change.at, now, t), detail].filter(Boolean).join(' · '), change, t)}
      </Text>
    </Column>
  );
}

function Changes({slot}) {
  const {t} = useTranslation();
  const now = useMinute();
  const changes = shiftChanges(slot, {doses: useLoggedDosesOf(slot.id), analytes: useAnalytes()});
  return (
    <Section title={t('report.changes')}>
      <Card tone="muted">
        {changes.length === 0 && <Text tone="muted">{t('report.noChanges')}</Text>}
        {changes.map((change) => (
          <Change key={change.id} change={change} now={now} />
        ))}
      </Card>
    </Section>
  );
}

/** One patient in the order that she speaks it: who, the story so far, how they are now, and what comes next. */
export function PatientReport({slot}) {
  return (
    <>
      <Rows slot={slot} section="situation" />
      <Rows slot={slot} section="background" />
      <Changes slot={slot} />
      <Rows slot={slot} section="assessment" />
      <ReportDoses slotId={slot.id} />
      <Rows slot={slot} section="recommendation" />
    </>
  );
}
