import {ScrollView} from 'react-native';
import {ScreenFrame, useScrollProps} from './ScreenFrame.js';

/** A screen that scrolls. Put its result or its main button in `footer`, where the keyboard can't hide it. */
export function Screen({header, footer, ...props}) {
  const scrollProps = useScrollProps({hasFooter: Boolean(footer), gap: 16});
  return (
    <ScreenFrame header={header} footer={footer}>
      <ScrollView {...scrollProps} {...props} />
    </ScreenFrame>
  );
}
