import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons';
import {useTheme} from 'react-native-paper';

/** Screen readers skip an icon unless it has a `label`. */
export function Icon({name, tone = 'plain', color, size = 24, label}) {
  const {tones} = useTheme();
  const access = label ? {role: 'img', 'aria-label': label} : {'aria-hidden': true};
  return <MaterialDesignIcons name={name} size={size} color={color ?? tones[tone].ink} {...access} />;
}
