import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, useWindowDimensions, View} from 'react-native';

// The screen's gutters, and room for a crop handle to overhang.
const SIDE_MARGINS = 64;
const SHARE_OF_HEIGHT = 0.36;

export function usePhotoSize(photo) {
  const screen = useWindowDimensions();
  const scale = Math.min((screen.width - SIDE_MARGINS) / photo.width, (screen.height * SHARE_OF_HEIGHT) / photo.height);
  return {width: photo.width * scale, height: photo.height * scale};
}

/** The whole photo, with `children` laid over it. */
export function PhotoView({photo, children}) {
  const {t} = useTranslation();
  const size = usePhotoSize(photo);
  return (
    <View style={styles.centred}>
      <Image accessible aria-label={t('rhythm.yourPhoto')} source={{uri: photo.uri}} style={size} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  centred: {alignSelf: 'center'},
});
