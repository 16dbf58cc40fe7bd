import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {lastTimeOfDay} from '../../common/time.js';
import {Button} from '../components/Button.js';
import {Row} from '../components/Layout.js';
import {Screen} from '../components/Screen.js';
import {TextField} from '../components/TextField.js';
import {Tile} from '../components/Tile.js';
import {TimeField} from '../components/TimeField.js';
import {useLeaveGuard} from '../components/useLeaveGuard.js';
import {PatientBanner} from '../patients/PatientBanner.js';
import {useSlot, useUpdateSlot} from '../patients/useSlots.js';
import {useServices} from '../services/useServices.js';
import {withQuickNote} from './quickNotes.js';

/** Adds a timed note, or edits the note `noteId`. It saves each keystroke, as a sheet's row does. */
export function QuickNoteScreen({route}) {
  const {t} = useTranslation();
  const {clock} = useServices();
  const {slotId, noteId} = route.params;
  const slot = useSlot(slotId);
  const updateSlot = useUpdateSlot(slotId);
  const [note, setNote] = useState(
    () => slot.quickNotes?.find(({id}) => id === noteId) ?? {id: uuid(), at: clock.now(), text: ''},
  );
  const [hasFailed, setHasFailed] = useState(false);
  const leave = useLeaveGuard(hasFailed);

  async function change(fields) {
    const changed = {...note, ...fields};
    setNote(changed);
    const isSaved = await updateSlot((current) => withQuickNote(current, changed));
    setHasFailed(!isSaved);
    return isSaved;
  }

  function addPhrase(phrase) {
    const written = note.text.trim().replace(/[.,;]$/, '');
    return change({text: written ? `${written}. ${phrase}` : phrase});
  }

  async function finish() {
    if (!hasFailed || (await change({}))) {
      leave();
    }
  }

  return (
    <Screen header={<PatientBanner slot={slot} />} footer={<Button label={t('common.done')} onPress={finish} />}>
      <TextField
        label={t('toChart.note.text')}
        hint={t('toChart.note.hint')}
        value={note.text}
        onChangeText={(text) => change({text})}
        multiline
      />
      <Row wrap>
        {t('toChart.note.phrases', {returnObjects: true}).map((phrase) => (
          <Tile key={phrase} role="button" label={phrase} onPress={() => addPhrase(phrase)} />
        ))}
      </Row>
      <TimeField
        label={t('toChart.note.time')}
        value={note.at}
        onChange={(timeOfDay) => change({at: lastTimeOfDay(timeOfDay, clock.now())})}
      />
    </Screen>
  );
}
