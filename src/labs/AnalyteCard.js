import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Card} from '../components/Card.js';
import {Icon} from '../components/Icon.js';
import {Column, Row} from '../components/Layout.js';
import {Text} from '../components/Text.js';
import {useSettings} from '../storage/useSettings.js';
import {formatCritical, formatRange} from './formatLab.js';
import {preferredUnit} from './labUnits.js';
import {limitsFor} from './limits.js';
import {useAgeAndSex} from './useAgeAndSex.js';

export function AnalyteCard({analyte}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [patient] = useAgeAndSex();
  const unit = preferredUnit(analyte, useSettings().labUnits);
  const {range, critical} = limitsFor(analyte, patient);

  return (
    <Card onPress={() => navigation.navigate('LabAnalyte', {analyteId: analyte.id})}>
      <Row>
        <Column fill gap={2}>
          <Text variant="strong">{analyte.name}</Text>
          {range ? (
            <Text>{formatRange(analyte, range, unit, t)}</Text>
          ) : (
            <Text tone="muted">{t('labs.flag.noRange')}</Text>
          )}
          {critical && (
            <Text variant="small" tone="muted">
              {t(critical.isUnitsOwn ? 'labs.limits.criticalOnUnit' : 'labs.limits.criticalAt', {
                limits: formatCritical(analyte, critical, unit, t),
              })}
            </Text>
          )}
        </Column>
        <Icon name="chevron-right" tone="muted" />
      </Row>
    </Card>
  );
}
