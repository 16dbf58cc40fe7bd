import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ProgressBar} from 'react-native-paper';
import {Button} from '../components/Button.js';
import {Column} from '../components/Layout.js';
import {Screen} from '../components/Screen.js';
import {Text} from '../components/Text.js';
import {PhotoView} from './PhotoView.js';

export function WorkingStep({reading: {original, onDevice}, progress, onCancel}) {
  const {t} = useTranslation();
  return (
    <Screen footer={<Button kind="outlined" label={t('common.cancel')} onPress={onCancel} />}>
      <Column gap={16} style={styles.centred}>
        {onDevice && <PhotoView photo={original} />}
        <Text role="heading" variant="title" align="center">
          {t('rhythm.working.title')}
        </Text>
        <View style={styles.bar}>
          <ProgressBar
            aria-label={t('rhythm.working.title')}
            progress={progress}
            indeterminate={!onDevice}
            style={styles.bar}
          />
        </View>
        <Text tone="muted" align="center">
          {t(onDevice ? 'rhythm.working.onPhone' : 'rhythm.working.onServer')}
        </Text>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centred: {flexGrow: 1, justifyContent: 'center'},
  bar: {height: 8, borderRadius: 4},
});
