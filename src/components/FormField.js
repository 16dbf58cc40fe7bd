import pickLists from '../../json/pickLists.json' with {type: 'json'};
import {PickField} from './PickField.js';
import {TextField} from './TextField.js';

/**
 * Draws one field of a form that is defined in JSON. Its value is always text.
 * A 'text' field may have a `hint`. A 'pick' field names a `pickList` or has its own `options`, and may be `multiple`.
 */
export function FormField({field, value, onChange, ...textProps}) {
  if (field.kind === 'pick') {
    const options = field.options ?? pickLists[field.pickList] ?? [];
    return (
      <PickField label={field.label} options={options} multiple={field.multiple} value={value} onChange={onChange} />
    );
  }
  return (
    <TextField label={field.label} hint={field.hint} value={value} onChangeText={onChange} multiline {...textProps} />
  );
}
