import {useContext, useRef, useState} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useActivity} from '../services/useActivity.js';
import {Row} from './Layout.js';
import {TOUCH_TARGET} from './Touchable.js';
import {ScrollerContext} from './useScroller.js';

// Autocorrect turns one drug into another, and autofill would remember a patient's name.
const AS_TYPED = {autoCorrect: false, spellCheck: false, autoComplete: 'off', importantForAutofill: 'no'};

/** The outlined box that she types in, with room for something at its `start` and `end`. */
export function TextBox({start, end, invalid, onChangeText, onFocus, onBlur, ...props}) {
  const {colors, type} = useTheme();
  const noteActivity = useActivity();
  const scroller = useContext(ScrollerContext);
  const box = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const restingColor = isFocused ? colors.primary : colors.outline;
  const {fontFamily, fontSize} = type.body;

  return (
    <Row
      ref={box}
      style={[
        styles.box,
        isFocused && styles.focused,
        {borderColor: invalid ? colors.error : restingColor, backgroundColor: colors.surface},
      ]}
    >
      {start}
      <TextInput
        {...AS_TYPED}
        placeholderTextColor={colors.onSurfaceVariant}
        onChangeText={(text) => {
          noteActivity();
          onChangeText(text);
        }}
        onFocus={() => {
          setIsFocused(true);
          scroller?.setFocusedField(box);
          onFocus?.();
        }}
        onBlur={() => {
          setIsFocused(false);
          scroller?.setFocusedField(null);
          onBlur?.();
        }}
        style={[styles.input, props.multiline && styles.multiline, {fontFamily, fontSize, color: colors.onSurface}]}
        {...props}
      />
      {end}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {borderRadius: 12, borderWidth: 1, paddingHorizontal: 12, paddingVertical: 1},
  focused: {borderWidth: 2, paddingHorizontal: 11, paddingVertical: 0},
  input: {flex: 1, minWidth: 0, minHeight: TOUCH_TARGET, padding: 0, outlineWidth: 0, outlineStyle: 'solid'},
  multiline: {minHeight: 2 * TOUCH_TARGET, paddingVertical: 12, textAlignVertical: 'top'},
});
