import {StyleSheet} from 'react-native';
import {Icon} from './Icon.js';
import {Column, Row} from './Layout.js';
import {Text} from './Text.js';

/** Puts a label above any input, and its error or hint below. */
export function Field({label, hint, error, fill, children}) {
  return (
    <Column gap={6} fill={fill}>
      {label && (
        <Text variant="label" tone="muted">
          {label}
        </Text>
      )}
      {children}
      {error && (
        <Row gap={4} role="alert" style={styles.error}>
          <Icon name="alert-circle-outline" size={20} tone="caution" />
          <Text variant="small" tone="caution" style={styles.errorText}>
            {error}
          </Text>
        </Row>
      )}
      {hint && !error && (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  error: {alignItems: 'flex-start'},
  errorText: {flex: 1},
});
