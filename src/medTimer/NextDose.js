import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../components/Badge.js';
import {Row} from '../components/Layout.js';
import {doseLine} from './doseLine.js';
import {soonestDueFirst} from './doses.js';
import {useDosesOf} from './useDoses.js';
import {useMinute} from './useMinute.js';

function DoseBadge({dose, othersDueThen}) {
  const {t} = useTranslation();
  const {text, tone} = doseLine(dose, useMinute(), t);
  const drugs = t('medTimer.withOthers', {name: dose.drugName, count: othersDueThen});
  return (
    <Row>
      <Badge icon="alarm" tone={tone} label={`${drugs} · ${text}`} />
    </Row>
  );
}

export const NextDose = memo(function NextDose({slotId}) {
  const [next, ...later] = soonestDueFirst(useDosesOf(slotId));
  return next && <DoseBadge dose={next} othersDueThen={later.filter(({dueAt}) => dueAt === next.dueAt).length} />;
});
