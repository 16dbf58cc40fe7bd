import {HeaderHeightContext, HeaderShownContext} from '@react-navigation/elements';
import {useContext} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

const GUTTER = 16;

/** What the scrolling part of every screen shares. `clearance` is extra room at the end. */
export function useScrollProps({hasFooter, clearance = 0, gap}) {
  const insets = useSafeAreaInsets();
  const paddingBottom = GUTTER + clearance + (hasFooter ? 0 : insets.bottom);
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [styles.content, {gap, paddingBottom}],
  };
}

/** Keeps a screen clear of the keyboard and the system bars, with `header` and `footer` pinned in view. */
export function ScreenFrame({header, footer, children}) {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const titleBarHeight = useContext(HeaderHeightContext);
  const hasTitleBar = useContext(HeaderShownContext);

  return (
    // Android draws edge to edge, so it needs the padding as much as iOS does.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={hasTitleBar ? titleBarHeight : 0}
      style={[styles.frame, {backgroundColor: colors.background}, !hasTitleBar && {paddingTop: insets.top}]}
    >
      {header && <View style={styles.header}>{header}</View>}
      {children}
      {footer && (
        <View style={[styles.footer, {borderColor: colors.outlineVariant, paddingBottom: Math.max(insets.bottom, 12)}]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1},
  content: {flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: 12},
  header: {gap: 8, paddingHorizontal: GUTTER, paddingVertical: 4},
  footer: {gap: 8, borderTopWidth: 1, paddingHorizontal: GUTTER, paddingTop: 12},
});
