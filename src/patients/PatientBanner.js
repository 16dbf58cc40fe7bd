import {useTranslation} from 'react-i18next';
import {Badge} from '../components/Badge.js';
import {Row} from '../components/Layout.js';
import {patientLabel} from './patientLabel.js';

/** Says whose data a screen holds. Pin it in the screen's `header`. */
export function PatientBanner({slot}) {
  const {t} = useTranslation();
  return (
    <Row>
      <Badge icon="bed-outline" tone="action" label={patientLabel(slot, t)} />
    </Row>
  );
}
