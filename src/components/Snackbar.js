import {createContext, useCallback, useContext, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Snackbar, useTheme} from 'react-native-paper';
import {Text} from './Text.js';
import {TOUCH_TARGET} from './Touchable.js';

const SHOWN_MS = 3000;
// Long enough to survive a short interruption.
const UNDO_MS = 10_000;

const SnackbarContext = createContext(null);
const HideSnackbarContext = createContext(null);

/** `showSnackbar(text, {onUndo?})` tells her what just happened. */
export function useSnackbar() {
  return useContext(SnackbarContext);
}

/** For a control that opens where the snackbar lies, so that a tap meant for it can't land on Undo. */
export function useHideSnackbar() {
  return useContext(HideSnackbarContext);
}

export function SnackbarProvider({children}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [message, setMessage] = useState(null);

  // The number is the Snackbar's key, so that each message gets its full time.
  const showSnackbar = useCallback((text, {onUndo} = {}) => {
    setMessage((last) => ({number: (last?.number ?? 0) + 1, text, onUndo}));
  }, []);
  const hideSnackbar = useCallback(() => setMessage(null), []);

  return (
    <SnackbarContext value={showSnackbar}>
      <HideSnackbarContext value={hideSnackbar}>{children}</HideSnackbarContext>
      {message && (
        <Snackbar
          key={message.number}
          visible
          duration={message.onUndo ? UNDO_MS : SHOWN_MS}
          onDismiss={hideSnackbar}
          action={
            message.onUndo && {label: t('common.undo'), onPress: () => message.onUndo(), contentStyle: styles.undo}
          }
          wrapperStyle={styles.aboveButtons}
        >
          <Text style={{color: colors.inverseOnSurface}}>{message.text}</Text>
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  aboveButtons: {bottom: 72},
  undo: {minHeight: TOUCH_TARGET},
});
