import {useTranslation} from 'react-i18next';
import sources from '../../json/labSources.json' with {type: 'json'};
import {Card} from '../components/Card.js';
import {Column} from '../components/Layout.js';
import {Text} from '../components/Text.js';
import {UnitNumbersNotice} from '../components/UnitNumbersNotice.js';
import {formatCritical, formatRange} from './formatLab.js';
import {limitsFor} from './limits.js';

function whereFrom({isUnitsOwn, source}, t) {
  if (isUnitsOwn) {
    return t('labs.limits.unitsOwn');
  }
  return source ? t('labs.limits.source', {source: sources[source]}) : t('labs.limits.noSource');
}

function Limit({title, band, format, whenMissing}) {
  const {t} = useTranslation();
  return (
    <Column gap={2}>
      <Text variant="label" tone="muted">
        {title}
      </Text>
      {band ? (
        <>
          <Text variant="title">{format(band)}</Text>
          <Text variant="small" tone="muted">
            {whereFrom(band, t)}
          </Text>
        </>
      ) : (
        <Text>{whenMissing}</Text>
      )}
    </Column>
  );
}

/** The range and the critical limits that apply to this patient, each with its source. */
export function LimitsCard({analyte, patient, unit}) {
  const {t} = useTranslation();
  const {range, critical} = limitsFor(analyte, patient);
  return (
    <Card>
      <Column gap={16}>
        <Limit
          title={t(analyte.drugLevel ? 'labs.limits.therapeutic' : 'labs.limits.normal')}
          band={range}
          format={(band) => formatRange(analyte, band, unit, t)}
          whenMissing={t('labs.noVerdict.noRange')}
        />
        <Limit
          title={t('labs.limits.critical')}
          band={critical}
          format={(band) => formatCritical(analyte, band, unit, t)}
          whenMissing={t('labs.limits.noCritical')}
        />
        <UnitNumbersNotice />
        {analyte.note && <Text>{analyte.note}</Text>}
      </Column>
    </Card>
  );
}
