import {Text as NativeText} from 'react-native';
import {useTheme} from 'react-native-paper';

/** `variant` names one of the theme's `type` styles, and `tone` one of its `tones`. */
export function Text({variant = 'body', tone = 'plain', align, style, ...props}) {
  const {type, tones} = useTheme();
  return (
    <NativeText
      role={variant === 'heading' ? 'heading' : undefined}
      style={[type[variant], {color: tones[tone].ink, textAlign: align}, style]}
      {...props}
    />
  );
}
