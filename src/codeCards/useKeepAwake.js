import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useServices} from '../services/useServices.js';

/** Keeps the display on until the last card closes. One card can open another on top of it. */
export function useKeepAwake() {
  const navigation = useNavigation();
  const {keepAwake} = useServices();

  useEffect(() => {
    keepAwake.set(true);
    return () => keepAwake.set(navigation.getState().routes.some((route) => route.name === 'CodeCard'));
  }, [keepAwake, navigation]);
}
