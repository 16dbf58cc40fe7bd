import {Platform} from 'react-native';
import {Text} from './Text.js';
import {TextField} from './TextField.js';

// The decimal pad has no minus key.
const SIGNED_KEYPAD = Platform.select({ios: 'numbers-and-punctuation', android: 'numeric'});

/** Holds what she typed as text, for `parseNumber` to read. */
export function NumberField({unit, signed, ...props}) {
  return (
    <TextField
      keyboardType={signed ? SIGNED_KEYPAD : 'decimal-pad'}
      // On iOS this puts a Done button above the pad, which has no such key.
      returnKeyType="done"
      end={unit ? <Text tone="muted">{unit}</Text> : null}
      {...props}
    />
  );
}
