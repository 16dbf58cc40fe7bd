import {useId} from 'react';
import {useTheme} from 'react-native-paper';
import {Defs, LinearGradient, Path, Stop, Svg} from 'react-native-svg';
import {PILL_COLORS, PILL_SHAPES} from './pillLooks.js';

/** A pill's shape and colour. One with two colours is drawn half and half. */
export function PillDrawing({pill, width}) {
  const {colors} = useTheme();
  const halves = useId();
  const [left, right = left] = pill.colors.map((color) => PILL_COLORS[color].fill);

  return (
    <Svg aria-hidden width={width} height={width * 0.75} viewBox="0 0 64 48">
      <Defs>
        <LinearGradient id={halves}>
          <Stop offset={0.499} stopColor={left} />
          <Stop offset={0.501} stopColor={right} />
        </LinearGradient>
      </Defs>
      <Path
        d={PILL_SHAPES[pill.shape].outline}
        fill={`url(#${halves})`}
        stroke={colors.outline}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
