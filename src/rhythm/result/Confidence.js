import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/Badge.js';
import {Row} from '../../components/Layout.js';
import {formatConfidence, isUncertain} from './guess.js';

export function Confidence({record}) {
  const {t} = useTranslation();
  return (
    <Row wrap>
      <Badge label={t('rhythm.result.confidence', {percent: formatConfidence(record)})} />
      {isUncertain(record) && <Badge tone="caution" icon="alert-outline" label={t('rhythm.result.uncertain')} />}
    </Row>
  );
}
