import {FlatList} from 'react-native';
import {AddButton} from './AddButton.js';
import {ScreenFrame, useScrollProps} from './ScreenFrame.js';

const ADD_BUTTON_CLEARANCE = 80;

/** A screen that is a virtualised list, and takes FlatList's props. `add` is the floating button's {label, onPress}. */
export function ListScreen({header, footer, add, gap = 12, ...props}) {
  const scrollProps = useScrollProps({hasFooter: Boolean(footer), clearance: add ? ADD_BUTTON_CLEARANCE : 0, gap});
  return (
    <ScreenFrame header={header} footer={footer}>
      <FlatList {...scrollProps} {...props} />
      {add && <AddButton {...add} />}
    </ScreenFrame>
  );
}
