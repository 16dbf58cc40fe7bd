import {CommonActions, useNavigation, useNavigationState} from '@react-navigation/native';

const NOT_ENTERED = {age: null, sex: null};

/**
 * The age and sex that she is looking ranges up for, and a way to set them.
 * They are kept on the tool's first screen, so its screens share them and the next patient doesn't inherit them.
 */
export function useAgeAndSex() {
  const navigation = useNavigation();
  const first = useNavigationState(({routes}) => routes.find(({name}) => name === 'Labs' || name === 'LabAnalyte'));

  function setAgeAndSex(ageAndSex) {
    navigation.dispatch({...CommonActions.setParams({ageAndSex}), source: first.key});
  }

  // There is no first screen while the tool slides away.
  return [first?.params?.ageAndSex ?? NOT_ENTERED, setAgeAndSex];
}
