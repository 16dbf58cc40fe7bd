import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {G, Polygon, Rect, Svg, Text as SvgText} from 'react-native-svg';
import {PHOTO_INKS} from '../photoInks.js';
import {INTERVALS, placeIntervals} from './intervals.js';
import {LevelPhoto} from './LevelPhoto.js';
import {svgPoints} from './levelView.js';
import {SecondRuler} from './SecondRuler.js';
import {TraceMarks} from './TraceMarks.js';

const LANE_HEIGHT = 18;
const BAR_HEIGHT = 8;

function Band({interval: {name, start, end}}) {
  const corners = svgPoints([start.top, end.top, end.bottom, start.bottom]);
  return <Polygon points={corners} fill={PHOTO_INKS[name]} fillOpacity={0.12} stroke={PHOTO_INKS[name]} />;
}

function NamedBar({interval: {name, lane, start, end}}) {
  const {t} = useTranslation();
  const {colors, type} = useTheme();
  const [left, right] = [start.bottom.x, end.bottom.x];
  const middle = (lane + 0.5) * LANE_HEIGHT;
  return (
    <G>
      <Rect x={left} y={middle - BAR_HEIGHT / 2} width={right - left} height={BAR_HEIGHT} fill={PHOTO_INKS[name]} />
      <SvgText x={right + 3} y={middle + 4} fontFamily={type.label.fontFamily} fontSize={12} fill={colors.onSurface}>
        {t(`rhythm.measures.${name}`)}
      </SvgText>
    </G>
  );
}

/** The photo with what was read from it. Each interval is a band across the trace, named by a bar under it. */
export const MarkedStrip = memo(function MarkedStrip({photo, result, view}) {
  const {t} = useTranslation();
  const intervals = placeIntervals(result, view);
  return (
    <View accessible role="img" aria-label={t('rhythm.strip.marked', {count: result.beats.length})}>
      <Svg width={view.width} height={view.height}>
        <LevelPhoto photo={photo} view={view} />
        {intervals.map((interval) => (
          <Band key={interval.key} interval={interval} />
        ))}
        <TraceMarks result={result} view={view} />
        {Boolean(result.paperSpeed) && <SecondRuler result={result} view={view} />}
      </Svg>
      {intervals.length > 0 && (
        <Svg width={view.width} height={INTERVALS.length * LANE_HEIGHT}>
          {intervals.map((interval) => (
            <NamedBar key={interval.key} interval={interval} />
          ))}
        </Svg>
      )}
    </View>
  );
});
