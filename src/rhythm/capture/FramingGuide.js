import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text.js';
import {PHOTO_INKS} from '../photoInks.js';

function Advice({text}) {
  return (
    <View style={styles.shade}>
      <Text variant="label" align="center" style={styles.advice}>
        {text}
      </Text>
    </View>
  );
}

/** Lies over the viewfinder, and lets a tap through to focus it. */
export function FramingGuide() {
  const {t} = useTranslation();
  return (
    <View style={styles.guide}>
      <Advice text={t('rhythm.capture.frame')} />
      <View style={styles.frame} />
      <Advice text={t('rhythm.capture.light')} />
    </View>
  );
}

const styles = StyleSheet.create({
  guide: {flexGrow: 1, pointerEvents: 'none'},
  shade: {flexGrow: 1, justifyContent: 'center', padding: 12, backgroundColor: PHOTO_INKS.shade},
  advice: {color: PHOTO_INKS.frame},
  frame: {aspectRatio: 2.2, borderWidth: 2, borderColor: PHOTO_INKS.frame},
});
