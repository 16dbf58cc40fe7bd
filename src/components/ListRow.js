import {StyleSheet, View} from 'react-native';
import {Icon} from './Icon.js';
import {Column} from './Layout.js';
import {Text} from './Text.js';
import {Touchable} from './Touchable.js';

/** A title with a detail under it. With `onPress` it is a button, and ends in a chevron unless given an `end`. */
export function ListRow({title, detail, icon, end, ...props}) {
  const Surface = props.onPress ? Touchable : View;
  return (
    <Surface style={styles.row} {...props}>
      {icon && <Icon name={icon} tone="action" />}
      <Column fill gap={0}>
        <Text variant="strong">{title}</Text>
        {Boolean(detail) && (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        )}
      </Column>
      {end ?? (props.onPress && <Icon name="chevron-right" tone="muted" />)}
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 56, paddingHorizontal: 16, paddingVertical: 8},
});
