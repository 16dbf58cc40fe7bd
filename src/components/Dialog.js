import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Modal, Portal, useTheme} from 'react-native-paper';
import {Button} from './Button.js';
import {Column, Row} from './Layout.js';
import {Text} from './Text.js';

/** A question over the screen, for as long as it is mounted. A form belongs on a screen, clear of the keyboard. */
export function Dialog({title, confirmLabel, cancelLabel, onConfirm, onCancel, children}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Portal>
      <Modal
        visible
        dismissable={Boolean(onCancel)}
        onDismiss={onCancel}
        overlayAccessibilityLabel={t('common.close')}
        contentContainerStyle={[styles.dialog, {backgroundColor: colors.surface}]}
      >
        <Column gap={12} role="dialog" aria-label={title} style={styles.content}>
          <ScrollView contentContainerStyle={styles.body} keyboardShouldPersistTaps="handled">
            <Text role="heading" variant="title">
              {title}
            </Text>
            {children}
          </ScrollView>
          <Row wrap style={styles.buttons}>
            {onCancel && <Button kind="text" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />}
            {onConfirm && <Button label={confirmLabel} onPress={onConfirm} />}
          </Row>
        </Column>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {maxHeight: '90%', margin: 16, borderRadius: 24},
  content: {flexShrink: 1, padding: 20},
  body: {gap: 12},
  buttons: {justifyContent: 'flex-end'},
});
