import {StyleSheet, View} from 'react-native';
import {TOUCH_TARGET} from '../../components/Touchable.js';
import {DragHandle} from '../DragHandle.js';
import {PHOTO_INKS} from '../photoInks.js';
import {PhotoView, usePhotoSize} from '../PhotoView.js';
import {moveEdges} from './cropBox.js';

// A handle takes touches only inside its parent, so the parent is larger than the photo.
const OVERHANG = TOUCH_TARGET / 2;
const CORNERS = [
  {across: 'left', down: 'top'},
  {across: 'right', down: 'bottom'},
];

/** The photo, shaded outside `box`, with a handle on two corners. */
export function CropFrame({photo, box, onChange}) {
  const {width, height} = usePhotoSize(photo);
  const cutAway = {
    borderLeftWidth: box.left * width,
    borderTopWidth: box.top * height,
    borderRightWidth: (1 - box.right) * width,
    borderBottomWidth: (1 - box.bottom) * height,
  };

  return (
    <View style={styles.surround}>
      <PhotoView photo={photo}>
        <View style={[StyleSheet.absoluteFill, styles.shade, cutAway]}>
          <View style={styles.kept} />
        </View>
      </PhotoView>
      {CORNERS.map(({across, down}) => (
        <DragHandle
          key={down}
          testID={`crop-${down}-${across}`}
          icon="arrow-top-left-bottom-right"
          at={{x: OVERHANG + box[across] * width, y: OVERHANG + box[down] * height}}
          onDrag={({x, y}) =>
            onChange(moveEdges(box, {[across]: (x - OVERHANG) / width, [down]: (y - OVERHANG) / height}))
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  surround: {alignSelf: 'center', padding: OVERHANG},
  shade: {borderColor: PHOTO_INKS.shade},
  kept: {flex: 1, borderWidth: 2, borderColor: PHOTO_INKS.trace},
});
