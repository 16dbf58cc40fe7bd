// A debug phone build starts here: the real phone, with the dev server and a store that charges nobody.
import 'react-native-get-random-values';
import {registerApp} from '../src/app/registerApp.js';
import {createNetwork} from '../src/device/network.js';
import {createDeviceServices} from '../src/device/services.js';
import {createFakeBilling} from './fakeBilling.js';

// Android reaches it after `adb reverse tcp:8082 tcp:8082`.
const DEV_API_URL = 'http://localhost:8082';

const services = createDeviceServices();

registerApp({...services, network: createNetwork(DEV_API_URL), billing: createFakeBilling(services)});
