import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {useTheme} from 'react-native-paper';
import {Icon} from '../components/Icon.js';
import {TOUCH_TARGET} from '../components/Touchable.js';

/** A knob centred on the point `at`. `onDrag` gets the point that it is pulled to. Screen readers use its twin. */
export function DragHandle({at, icon, onDrag, testID}) {
  const {colors} = useTheme();
  const grabbedAt = useRef(at);
  const pan = usePanGesture({
    disableReanimated: true,
    // It starts at once, before a scroll view can claim the touch.
    minDistance: 0,
    onBegin: () => {
      grabbedAt.current = at;
    },
    onUpdate: ({translationX, translationY}) => {
      onDrag({x: grabbedAt.current.x + translationX, y: grabbedAt.current.y + translationY});
    },
  });

  return (
    <View aria-hidden style={[styles.place, {left: at.x - TOUCH_TARGET / 2, top: at.y - TOUCH_TARGET / 2}]}>
      <GestureDetector gesture={pan}>
        <View collapsable={false} testID={testID} style={styles.target}>
          <View style={[styles.knob, {backgroundColor: colors.primary, borderColor: colors.onPrimary}]}>
            <Icon name={icon} size={18} color={colors.onPrimary} />
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {position: 'absolute'},
  target: {width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center'},
  knob: {borderRadius: 16, borderWidth: 2, padding: 5},
});
