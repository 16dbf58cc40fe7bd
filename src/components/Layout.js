import {StyleSheet, View} from 'react-native';

/** Side by side. `wrap` lets large text move onto a second line, and `spread` pushes the ends apart. */
export function Row({gap = 8, wrap, spread, fill, style, ...props}) {
  return (
    <View
      style={[styles.row, {gap}, wrap && styles.wrap, spread && styles.spread, fill && styles.fill, style]}
      {...props}
    />
  );
}

/** One above the other. `fill` takes the room that its neighbours leave. */
export function Column({gap = 8, fill, style, ...props}) {
  return <View style={[{gap}, fill && styles.fill, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
  spread: {justifyContent: 'space-between'},
  fill: {flex: 1},
});
