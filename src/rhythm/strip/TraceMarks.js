import {Circle, G, Polyline} from 'react-native-svg';
import {pointAt, tracePoints} from '../../../common/rhythm/overlay.js';
import {PHOTO_INKS} from '../photoInks.js';
import {svgPoints} from './levelView.js';

/** The line that was followed, with a dot on each beat and a ring on each odd one. `weight` thickens them all. */
export function TraceMarks({result, view, weight = 1}) {
  return (
    <G stroke={PHOTO_INKS.trace} strokeWidth={2 * weight} strokeLinejoin="round">
      <Polyline points={svgPoints(tracePoints(result).map(view.toView))} fill="none" />
      {result.beats.map(({at, isTypical}) => {
        const {x, y} = view.toView(pointAt(result, at));
        const fill = isTypical ? PHOTO_INKS.trace : 'none';
        return <Circle key={at} cx={x} cy={y} r={(isTypical ? 3.5 : 8) * weight} fill={fill} />;
      })}
    </G>
  );
}
