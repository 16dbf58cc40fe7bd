import {StyleSheet} from 'react-native';
import {Icon} from './Icon.js';
import {Touchable} from './Touchable.js';

export function IconButton({icon, label, tone = 'action', ...props}) {
  return (
    <Touchable aria-label={label} style={styles.button} {...props}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center'},
});
