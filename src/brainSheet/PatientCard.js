import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Badge} from '../components/Badge.js';
import {Row} from '../components/Layout.js';
import {RecordCard} from '../components/RecordCard.js';
import {Text} from '../components/Text.js';
import {NextDose} from '../medTimer/NextDose.js';
import {CardLine} from '../patients/CardLine.js';
import {CARD_ROWS, valueTone} from '../patients/cardRows.js';
import {patientLabel} from '../patients/patientLabel.js';
import {useSlot} from '../patients/useSlots.js';
import {YSiteBadge} from './drips/YSiteBadge.js';
import {CriticalLabs} from './labs/CriticalLabs.js';
import {memoWhileTyping} from './memoWhileTyping.js';
import {patientSummary} from './patientDetails.js';

const SteadyYSiteBadge = memoWhileTyping(YSiteBadge);

export function PatientCard({slotId}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const slot = useSlot(slotId);
  const who = patientLabel(slot, t);
  const {isolation} = slot.values;

  return (
    <RecordCard kind="slots" record={slot} name={who} onPress={() => navigation.navigate('Sheet', {slotId})}>
      <Text variant="title">{who}</Text>
      <Text variant="small" tone="muted">
        {patientSummary(slot, t)}
      </Text>
      {CARD_ROWS.map((key) => (
        <CardLine key={key} slot={slot} rowKey={key} />
      ))}
      {valueTone('isolation', isolation) === 'caution' && (
        <Row>
          <Badge icon="shield-alert-outline" tone="caution" label={isolation} />
        </Row>
      )}
      <CriticalLabs slot={slot} />
      <SteadyYSiteBadge slot={slot} />
      <NextDose slotId={slotId} />
    </RecordCard>
  );
}
