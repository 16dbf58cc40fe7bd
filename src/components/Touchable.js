import {createContext, useContext, useRef} from 'react';
import {Pressable, StyleSheet} from 'react-native';

export const TOUCH_TARGET = 48;

/** True inside a card that is being swiped, where lifting the thumb is not a tap. */
export const SwipingContext = createContext(false);

/**
 * The base of every control: large enough for a gloved thumb, and dimmed while pressed.
 * Taps are ignored while the promise from `onPress` is pending, so a double tap saves once.
 */
export function Touchable({onPress, disabled, style, ...props}) {
  const isBusy = useRef(false);
  const isSwiping = useContext(SwipingContext);

  function press() {
    if (isBusy.current || isSwiping) {
      return;
    }
    const work = onPress();
    if (work?.finally) {
      isBusy.current = true;
      work.finally(() => {
        isBusy.current = false;
      });
    }
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={press}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center'},
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.4},
});
