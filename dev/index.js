// A debug phone build starts here: the real phone, with a store that charges nobody.
import 'react-native-get-random-values';
import {registerApp} from '../src/app/registerApp.js';
import {createDeviceServices} from '../src/device/services.js';
import {createFakeBilling} from './fakeBilling.js';

const services = createDeviceServices();

registerApp({...services, billing: createFakeBilling(services)});
