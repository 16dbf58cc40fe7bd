import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {Text} from './Text.js';
import {Touchable} from './Touchable.js';

/** Tabs, from `options` of {value, label}. They wrap onto another line, so none hides off the edge. */
export function SegmentedControl({label, options, value, onChange}) {
  const {colors} = useTheme();
  return (
    <View role="tablist" aria-label={label} style={[styles.track, {backgroundColor: colors.surfaceVariant}]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && {backgroundColor: colors.primary}]}
          >
            <Text variant="label" align="center" style={isSelected && {color: colors.onPrimary}}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', flexWrap: 'wrap', borderRadius: 14, padding: 2},
  segment: {flexGrow: 1, maxWidth: '100%', borderRadius: 12, paddingHorizontal: 6},
});
