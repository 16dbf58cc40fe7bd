// First, because encryption and record ids need crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import {registerApp} from './src/app/registerApp.js';
import {createDeviceServices} from './src/device/services.js';

registerApp(createDeviceServices());
