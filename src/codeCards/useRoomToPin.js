import {useEffect, useState} from 'react';
import {Keyboard, useWindowDimensions} from 'react-native';

const LEAST_HEIGHT = 420;

/** False where pinned clocks and tiles would hide the step: on a small phone, under large text or the keyboard. */
export function useRoomToPin() {
  const {height, fontScale} = useWindowDimensions();
  const [keyboardHeight, setKeyboardHeight] = useState(0);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', ({endCoordinates}) => setKeyboardHeight(endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setKeyboardHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return (height - keyboardHeight) / fontScale >= LEAST_HEIGHT;
}
