import {NativeEventEmitter, Platform, TurboModuleRegistry} from 'react-native';
import {createBilling} from './createBilling.js';

const store = TurboModuleRegistry.getEnforcing('PenlightBilling');

/** Calls back when the App Store renews, refunds or approves a purchase. Google Play is asked on each return instead. */
function onChange(listener) {
  const emitter = Platform.OS === 'ios' ? new NativeEventEmitter(store) : null;
  const subscription = emitter?.addListener('PenlightPurchasesChanged', listener);
  return () => subscription?.remove();
}

export const storeBilling = {...createBilling(Platform.select({ios: 'apple', android: 'google'}), store), onChange};
