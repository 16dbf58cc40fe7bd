import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {MINUTE_MS} from '../../../common/time.js';
import {Column} from '../../components/Layout.js';
import {Text} from '../../components/Text.js';
import {missingDetailNotice} from '../../labs/limits.js';
import {UnitLimitsNote} from '../../labs/UnitLimitsNote.js';
import {useAnalytes} from '../../labs/useAnalytes.js';
import {useNow} from '../../services/useNow.js';
import {hasSameLabs, latestLabs} from './labHistory.js';
import {LabLine} from './LabLine.js';

function LatestResults({slot}) {
  const {t} = useTranslation();
  const analytes = useAnalytes();
  // At midnight, "Today" has to become "Yesterday".
  const now = useNow(MINUTE_MS);
  const notice = missingDetailNotice(slot);

  return (
    <Column>
      {latestLabs(slot, analytes).map((line) => (
        <LabLine key={line.lab.id} line={line} now={now} />
      ))}
      {notice && (
        <Text variant="small" tone="muted">
          {t(notice)}
        </Text>
      )}
      <UnitLimitsNote slot={slot} />
    </Column>
  );
}

/** The sheet's Labs row. An edit to another row doesn't redraw it. */
export const LabLines = memo(LatestResults, (before, after) => hasSameLabs(before.slot, after.slot));
