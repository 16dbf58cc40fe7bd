import {ScrollView} from 'react-native';
import {ScreenFrame, useScrollProps} from './ScreenFrame.js';
import {ScrollerContext, useScroller} from './useScroller.js';

/** A screen that scrolls. Put its result or its main button in `footer`, where the keyboard can't hide it. */
export function Screen({ref, header, footer, ...props}) {
  const scrollProps = useScrollProps({hasFooter: Boolean(footer), gap: 16});
  const scroller = useScroller(ref);
  return (
    <ScreenFrame header={header} footer={footer}>
      <ScrollerContext value={scroller}>
        <ScrollView {...scrollProps} {...scroller.props} {...props} />
      </ScrollerContext>
    </ScreenFrame>
  );
}
