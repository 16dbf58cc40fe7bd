import {ScrollView, StyleSheet} from 'react-native';
import {Tile} from './Tile.js';

/** One line of choices that scrolls sideways. The first, `anyLabel`, chooses null. */
export function Chips({label, anyLabel, values, labelOf, value, onChange}) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.edgeToEdge}
      contentContainerStyle={styles.chips}
    >
      <Tile label={anyLabel} checked={value === null} onPress={() => onChange(null)} />
      {values.map((choice) => (
        <Tile key={choice} label={labelOf(choice)} checked={choice === value} onPress={() => onChange(choice)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: {flexGrow: 0, marginHorizontal: -16},
  chips: {gap: 8, paddingHorizontal: 16},
});
