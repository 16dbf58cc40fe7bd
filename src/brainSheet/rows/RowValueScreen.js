import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button.js';
import {FormField} from '../../components/FormField.js';
import {Row} from '../../components/Layout.js';
import {Screen} from '../../components/Screen.js';
import {useLeaveGuard} from '../../components/useLeaveGuard.js';
import {PatientBanner} from '../../patients/PatientBanner.js';
import {useSlot, useUpdateSlot} from '../../patients/useSlots.js';
import {useServices} from '../../services/useServices.js';
import {withRowEdit} from './rowChanges.js';

/** Saves each tap and keystroke, as paper would: she may be called away in the middle of a sentence. */
export function RowValueScreen({route}) {
  const {t} = useTranslation();
  const {clock} = useServices();
  const {slotId, rowKey} = route.params;
  const slot = useSlot(slotId);
  const updateSlot = useUpdateSlot(slotId);
  const row = slot.rows.find(({key}) => key === rowKey);
  const saved = slot.values[rowKey] ?? '';
  const [original] = useState(saved);
  const [value, setValue] = useState(saved);
  const [timesReplaced, setTimesReplaced] = useState(0);
  const leave = useLeaveGuard(value.trim() !== saved);

  function save(text) {
    setValue(text);
    return updateSlot((current) =>
      withRowEdit(current, row, {values: {...current.values, [rowKey]: text.trim()}}, clock.now()),
    );
  }

  function replaceWith(text) {
    // A new key makes the field start again from the new value.
    setTimesReplaced(timesReplaced + 1);
    return save(text);
  }

  async function finish() {
    if (await save(value)) {
      leave();
    }
  }

  return (
    <Screen header={<PatientBanner slot={slot} />} footer={<Button label={t('common.done')} onPress={finish} />}>
      <FormField key={timesReplaced} field={row} value={value} onChange={save} autoFocus />
      <Row wrap>
        {value !== '' && <Button kind="text" icon="eraser" label={t('common.clear')} onPress={() => replaceWith('')} />}
        {original !== '' && value !== original && (
          <Button kind="text" icon="undo" label={t('brainSheet.rows.undo')} onPress={() => replaceWith(original)} />
        )}
      </Row>
    </Screen>
  );
}
