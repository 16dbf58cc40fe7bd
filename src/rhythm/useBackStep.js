import {useNavigation, usePreventRemove} from '@react-navigation/native';

const BACK_ACTIONS = ['GO_BACK', 'POP'];

/** While `isOn`, Back calls `onBack` and stays on the screen. Any other way of leaving it still works. */
export function useBackStep(isOn, onBack) {
  const navigation = useNavigation();
  usePreventRemove(isOn, ({data}) => {
    if (BACK_ACTIONS.includes(data.action.type)) {
      onBack();
    } else {
      navigation.dispatch(data.action);
    }
  });
}
