import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect} from 'react';

/** Sets this screen's title, and puts `children` at the right of its title bar. */
export function TitleBar({title, children}) {
  const navigation = useNavigation();

  useLayoutEffect(() => {
    navigation.setOptions({...(title && {title}), headerRight: children ? () => children : undefined});
  }, [navigation, title, children]);

  return null;
}
