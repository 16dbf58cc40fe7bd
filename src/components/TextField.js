import {Field} from './Field.js';
import {TextBox} from './TextBox.js';

/** A labelled box for typing. Takes TextInput's props. */
export function TextField({label, hint, error, fill, ...props}) {
  return (
    <Field label={label} hint={hint} error={error} fill={fill}>
      <TextBox aria-label={label} invalid={Boolean(error)} {...props} />
    </Field>
  );
}
