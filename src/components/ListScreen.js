import {FlatList} from 'react-native';
import {AddButton} from './AddButton.js';
import {ScreenFrame, useScrollProps} from './ScreenFrame.js';
import {ScrollerContext, useScroller} from './useScroller.js';

const ADD_BUTTON_CLEARANCE = 80;

/** A screen that is a virtualised list, and takes FlatList's props. `add` is the floating button's {label, onPress}. */
export function ListScreen({ref, header, footer, add, gap = 12, ...props}) {
  const scrollProps = useScrollProps({hasFooter: Boolean(footer), clearance: add ? ADD_BUTTON_CLEARANCE : 0, gap});
  const scroller = useScroller(ref);
  return (
    <ScreenFrame header={header} footer={footer}>
      <ScrollerContext value={scroller}>
        <FlatList {...scrollProps} {...scroller.props} {...props} />
      </ScrollerContext>
      {add && <AddButton {...add} />}
    </ScreenFrame>
  );
}
