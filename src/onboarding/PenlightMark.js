import {StyleSheet, View} from 'react-native';
import {G, Path, Svg} from 'react-native-svg';

// The mark keeps the app icon's colours in the dark theme too, or its beam would be a shadow.
const TEAL = '#00696b';
const LIGHT = '#ffffff';

/** The drawing in assets/icon.svg. */
export function PenlightMark({size}) {
  return (
    <View aria-hidden style={[styles.ground, {backgroundColor: TEAL, borderRadius: size / 4}]}>
      <Svg width={size} height={size} viewBox="18 18 72 72">
        <G fill={LIGHT} transform="rotate(45 54 54)">
          <Path fillOpacity={0.22} d="M51,45 L20,-24 H88 L57,45 Z" />
          <Path fillOpacity={0.32} d="M51,45 L39.9,20.3 A34.4,34.4 0 0 1 68.1,20.3 L57,45 Z" />
          <Path fillOpacity={0.6} d="M51,45 L45.4,32.5 A21,21 0 0 1 62.6,32.5 L57,45 Z" />
          <Path d="M51,46.6 H57 L58.6,53 H49.4 Z" />
          <Path d="M49.4,54.2 H58.6 V79.5 Q58.6,81.5 56.6,81.5 H51.4 Q49.4,81.5 49.4,79.5 Z" />
          <Path d="M58,77 H60 V66 A1.1,1.1 0 0 1 62.2,66 V77 Q62.2,79.2 60,79.2 H58 Z" />
          <Path d="M51.6,82.6 H56.4 V85 Q56.4,86.4 55,86.4 H53 Q51.6,86.4 51.6,85 Z" />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: {overflow: 'hidden'},
});
