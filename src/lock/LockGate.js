import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';
import {Button} from '../components/Button.js';
import {MessageScreen} from '../components/MessageScreen.js';
import {useLock} from './useLock.js';

// In a portal, so that it also covers the title bar and any dialog that she left open.
function LockCover() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {unlock} = useLock();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) {
      Keyboard.dismiss();
    }
  }, [isFocused]);

  return (
    isFocused && (
      <Portal>
        <View aria-modal style={StyleSheet.absoluteFill}>
          <MessageScreen
            icon="lock-outline"
            title={t('lock.locked')}
            text={t('lock.stillWorks')}
            action={{label: t('lock.unlock'), onPress: unlock}}
          >
            <Button
              kind="outlined"
              icon="heart-flash"
              label={t('codeCards.title')}
              onPress={() => navigation.navigate('CodeCards')}
            />
            <Button kind="text" label={t('lock.home')} onPress={() => navigation.popToTop()} />
          </MessageScreen>
        </View>
      </Portal>
    )
  );
}

/** Covers a screen of patient data. The screen stays mounted, so what she was typing is still there afterwards. */
export function LockGate({holdsPatientData, children}) {
  const isCovered = useLock().isLocked && holdsPatientData;
  return (
    <>
      <View style={isCovered ? styles.hidden : styles.shown}>{children}</View>
      {isCovered && <LockCover />}
    </>
  );
}

const styles = StyleSheet.create({
  shown: {flex: 1},
  hidden: {display: 'none'},
});
