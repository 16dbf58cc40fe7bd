import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Badge} from '../components/Badge.js';
import {Card} from '../components/Card.js';
import {Row} from '../components/Layout.js';
import {MenuRow} from '../components/MenuRow.js';
import {SwipeToDelete} from '../components/SwipeToDelete.js';
import {Text} from '../components/Text.js';
import {NextDose} from '../medTimer/NextDose.js';
import {patientLabel} from '../patients/patientLabel.js';
import {useSlot} from '../patients/useSlots.js';
import {CardLine} from './CardLine.js';
import {YSiteBadge} from './drips/YSiteBadge.js';
import {CriticalLabs} from './labs/CriticalLabs.js';
import {memoWhileTyping} from './memoWhileTyping.js';
import {patientSummary} from './patientDetails.js';
import {CARD_ROWS, valueTone} from './rows/rows.js';
import {useDeletePatient} from './useDeletePatient.js';

const SteadyYSiteBadge = memoWhileTyping(YSiteBadge);

export function PatientCard({slotId}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const slot = useSlot(slotId);
  const deletePatient = useDeletePatient(slotId);
  const who = patientLabel(slot, t);
  const {isolation} = slot.values;

  return (
    <SwipeToDelete onDelete={deletePatient}>
      <Card flush>
        <MenuRow
          name={who}
          onPress={() => navigation.navigate('Sheet', {slotId})}
          actions={[{label: t('common.delete'), icon: 'delete-outline', onPress: deletePatient}]}
        >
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
        </MenuRow>
      </Card>
    </SwipeToDelete>
  );
}
