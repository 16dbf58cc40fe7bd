import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';
import {useState} from 'react';
import {Dialog} from '../../src/components/Dialog.js';
import {TextField} from '../../src/components/TextField.js';

dayjs.extend(customParseFormat);

const FORMATS = {date: 'YYYY-MM-DD', time: 'HH:mm'};

/** Stands in for the phone's date and time wheels, in the preview and in tests. */
export function TypedDatePicker({title, mode, value, onPick, onCancel}) {
  const format = FORMATS[mode];
  const [text, setText] = useState(dayjs(value).format(format));
  const [error, setError] = useState();

  function pick() {
    const picked = dayjs(text.trim(), [format, format.replace(/[-:]/g, '')], true);
    if (picked.isValid()) {
      onPick(picked.toDate());
    } else {
      setError(`Type it as ${format}`);
    }
  }

  return (
    <Dialog title={title} confirmLabel="Set" onConfirm={pick} onCancel={onCancel}>
      <TextField label={format} value={text} onChangeText={setText} onSubmitEditing={pick} error={error} autoFocus />
    </Dialog>
  );
}
