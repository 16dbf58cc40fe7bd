import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../components/Card.js';
import {CheckRow} from '../components/CheckRow.js';
import {Icon} from '../components/Icon.js';
import {Column, Row} from '../components/Layout.js';
import {Notice} from '../components/Notice.js';
import {Screen} from '../components/Screen.js';
import {Text} from '../components/Text.js';
import {AgeAndSexCard} from './AgeAndSexCard.js';
import {flagResult, isVerdict} from './flag.js';
import {flagLook} from './flagLook.js';
import {formatResultWithUnit} from './formatLab.js';
import {LimitsCard} from './LimitsCard.js';
import {ResultField} from './ResultField.js';
import {useAgeAndSex} from './useAgeAndSex.js';
import {useAnalytes} from './useAnalytes.js';
import {useResultEntry} from './useResultEntry.js';

function Verdict({analyte, result, patient}) {
  const {t} = useTranslation();
  const flag = flagResult(analyte, result, patient);
  const {label, tone, icon} = flagLook(flag, analyte, t);
  if (!isVerdict(flag)) {
    return <Notice icon={icon} title={label} text={t(`labs.noVerdict.${flag}`)} />;
  }
  return (
    <Card tone={tone} aria-live="polite">
      <Row>
        <Icon name={icon} tone={tone} size={32} />
        <Column fill gap={0}>
          {/* Already larger than body text at 200%. Scaled too, it would break mid-word and cover the field. */}
          <Text variant="result" tone={tone} maxFontSizeMultiplier={1}>
            {label}
          </Text>
          <Text variant="strong">{formatResultWithUnit(result)}</Text>
        </Column>
      </Row>
    </Card>
  );
}

export function AnalyteScreen({route}) {
  const {t} = useTranslation();
  const analyte = useAnalytes()[route.params.analyteId];
  const [ageAndSex] = useAgeAndSex();
  const [isLaborAndDelivery, setIsLaborAndDelivery] = useState(false);
  const field = useResultEntry(analyte);
  const {result} = field.reading;
  const patient = {...ageAndSex, shiftType: isLaborAndDelivery ? 'ld' : null};

  return (
    <Screen footer={result && <Verdict analyte={analyte} result={result} patient={patient} />}>
      <Text variant="heading">{analyte.name}</Text>
      <ResultField {...field} />
      <AgeAndSexCard />
      {analyte.criticalByShiftType?.ld && (
        <CheckRow
          label={t('labs.limits.laborAndDelivery')}
          checked={isLaborAndDelivery}
          onChange={setIsLaborAndDelivery}
        />
      )}
      <LimitsCard analyte={analyte} patient={patient} unit={field.entry.unit} />
      <Notice text={t('labs.limits.yourLabFirst')} />
    </Screen>
  );
}
