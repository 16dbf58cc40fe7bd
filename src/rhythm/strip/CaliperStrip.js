import {Fragment, memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Svg} from 'react-native-svg';
import {secondsAt} from '../../../common/rhythm/overlay.js';
import {TOUCH_TARGET} from '../../components/Touchable.js';
import {DragHandle} from '../DragHandle.js';
import {PHOTO_INKS} from '../photoInks.js';
import {LEGS} from './calipers.js';
import {LevelPhoto} from './LevelPhoto.js';
import {lineAcross} from './levelView.js';

const LEG_WIDTH = 2;

const BarePhoto = memo(function BarePhoto({photo, view}) {
  return (
    <Svg width={view.width} height={view.height}>
      <LevelPhoto photo={photo} view={view} />
    </Svg>
  );
});

// A view, and not part of the SVG, so that a drag doesn't draw the photo again.
function Leg({line: {top, bottom}}) {
  const lean = Math.atan2(top.x - bottom.x, bottom.y - top.y);
  return <View style={[styles.leg, {left: (top.x + bottom.x - LEG_WIDTH) / 2, transform: [{rotate: `${lean}rad`}]}]} />;
}

/** The unmarked photo under two legs. One handle is above it and one below, so that they never cover each other. */
export function CaliperStrip({photo, result, view, calipers, onMove}) {
  return (
    <View style={styles.rails}>
      <BarePhoto photo={photo} view={view} />
      {LEGS.map((leg) => {
        const line = lineAcross(view, result, calipers[leg]);
        const [tip, railY] = leg === 'first' ? [line.top, 0] : [line.bottom, TOUCH_TARGET + view.height];
        return (
          <Fragment key={leg}>
            <Leg line={line} />
            <DragHandle
              testID={`caliper-${leg}`}
              icon={leg === 'first' ? 'numeric-1' : 'numeric-2'}
              at={{x: tip.x, y: railY + TOUCH_TARGET / 2}}
              onDrag={({x}) => onMove(leg, secondsAt(result, view.toPhoto({x, y: tip.y})))}
            />
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  rails: {paddingVertical: TOUCH_TARGET},
  leg: {
    position: 'absolute',
    top: TOUCH_TARGET / 2,
    bottom: TOUCH_TARGET / 2,
    width: LEG_WIDTH,
    backgroundColor: PHOTO_INKS.trace,
  },
});
