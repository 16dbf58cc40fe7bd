import {StyleSheet} from 'react-native';
import {Icon} from './Icon.js';
import {Row} from './Layout.js';
import {Text} from './Text.js';
import {Touchable} from './Touchable.js';

/** A footer of `actions`, each an {icon, label, onPress}, under the thumb. Falsy entries are left out. */
export function ActionBar({actions}) {
  return (
    <Row wrap gap={0} style={styles.bar}>
      {actions.filter(Boolean).map(({icon, label, ...props}) => (
        <Touchable key={label} aria-label={label} style={styles.action} {...props}>
          <Icon name={icon} tone="action" />
          <Text variant="label" tone="action" align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // A footer's padding is meant for pills. These need less.
  bar: {marginHorizontal: -8, marginVertical: -6},
  action: {flexGrow: 1, alignItems: 'center', paddingHorizontal: 6},
});
