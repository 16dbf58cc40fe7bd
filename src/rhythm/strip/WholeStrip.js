import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Svg} from 'react-native-svg';
import {usePhotoSize} from '../PhotoView.js';
import {LevelPhoto} from './LevelPhoto.js';
import {TraceMarks} from './TraceMarks.js';

const LINE_WEIGHT = 0.5;

/** All of the strip at a glance, which shows how evenly its beats fall. */
export const WholeStrip = memo(function WholeStrip({photo, result, view}) {
  const {t} = useTranslation();
  const size = usePhotoSize(view);
  return (
    <View accessible role="img" aria-label={t('rhythm.strip.whole')} style={styles.centred}>
      <Svg {...size} viewBox={`0 0 ${view.width} ${view.height}`}>
        <LevelPhoto photo={photo} view={view} />
        <TraceMarks result={result} view={view} weight={(LINE_WEIGHT * view.width) / size.width} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  centred: {alignSelf: 'center'},
});
