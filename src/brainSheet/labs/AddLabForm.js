import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {Badge} from '../../components/Badge.js';
import {Button} from '../../components/Button.js';
import {useConfirm} from '../../components/Confirm.js';
import {Column, Row} from '../../components/Layout.js';
import {Notice} from '../../components/Notice.js';
import {Screen} from '../../components/Screen.js';
import {Text} from '../../components/Text.js';
import {useLeaveGuard} from '../../components/useLeaveGuard.js';
import {flagResult} from '../../labs/flag.js';
import {flagLook} from '../../labs/flagLook.js';
import {missingDetailNotice} from '../../labs/limits.js';
import {LimitsCard} from '../../labs/LimitsCard.js';
import {ResultField} from '../../labs/ResultField.js';
import {useResultEntry} from '../../labs/useResultEntry.js';
import {PatientBanner} from '../../patients/PatientBanner.js';
import {useUpdateSlot} from '../../patients/useSlots.js';
import {useServices} from '../../services/useServices.js';
import {drawTime} from './drawTime.js';
import {DrawTimeField} from './DrawTimeField.js';

export function AddLabForm({slot, analyte, drawn, onChangeDrawn, onAdded, onCancel}) {
  const {t} = useTranslation();
  const {clock} = useServices();
  const confirm = useConfirm();
  const updateSlot = useUpdateSlot(slot.id);
  const field = useResultEntry(analyte);
  const [id] = useState(uuid);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const {result} = field.reading;
  const hasTyped = field.entry.text.trim() !== '';
  const notice = missingDetailNotice(slot);
  useLeaveGuard(hasTyped);

  async function save() {
    setHasTriedToSave(true);
    const {takenAt, error} = drawTime(drawn, clock.now());
    if (!result || error) {
      return;
    }
    const lab = {id, analyteId: analyte.id, ...result, takenAt, enteredAt: clock.now()};
    if (await updateSlot(({labs}) => ({labs: [...labs.filter((other) => other.id !== id), lab]}))) {
      onAdded(id);
    }
  }

  async function cancel() {
    if (!hasTyped || (await confirm(t('common.discard', {returnObjects: true})))) {
      onCancel();
    }
  }

  const buttons = (
    <Row>
      <Button kind="outlined" label={t('common.cancel')} onPress={cancel} />
      <Column fill>
        <Button label={t('common.save')} onPress={save} />
      </Column>
    </Row>
  );

  return (
    <Screen header={<PatientBanner slot={slot} />} footer={buttons}>
      <Row wrap spread>
        <Text variant="heading">{analyte.name}</Text>
        {result && <Badge {...flagLook(flagResult(analyte, result, slot), analyte, t)} />}
      </Row>
      <ResultField {...field} isRequired={hasTriedToSave} autoFocus />
      <DrawTimeField drawn={drawn} onChange={onChangeDrawn} />
      {notice && <Notice text={t(notice)} />}
      <LimitsCard analyte={analyte} patient={slot} unit={field.entry.unit} />
    </Screen>
  );
}
