import {useTranslation} from 'react-i18next';
import {Card} from '../components/Card.js';
import {CheckRow} from '../components/CheckRow.js';
import {Section} from '../components/Section.js';
import {useRecord, useStores} from '../storage/useStores.js';
import {TELEMETRY_ID} from './telemetry.js';

export function TelemetrySection() {
  const {t} = useTranslation();
  const {thisPhone} = useStores();
  const isOn = useRecord('thisPhone', TELEMETRY_ID)?.isOn ?? true;

  return (
    <Section title={t('telemetry.title')}>
      <Card>
        <CheckRow
          label={t('telemetry.switch')}
          detail={t('telemetry.whatIsSent')}
          checked={isOn}
          onChange={(turnedOn) => thisPhone.put({id: TELEMETRY_ID, isOn: turnedOn, events: []})}
        />
      </Card>
    </Section>
  );
}
