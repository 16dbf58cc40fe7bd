// The browser preview starts here: the phone's own App, with a stand-in for each part of the phone.
import {AppRegistry, BackHandler} from 'react-native';
import appConfig from '../app.json' with {type: 'json'};
import {registerApp} from '../src/app/registerApp.js';
import {loadFonts} from './loadFonts.js';
import {createPreviewServices} from './previewServices.js';

// A browser has no back button to listen to, and react-native-web logs an error for asking.
BackHandler.addEventListener = () => ({remove() {}});

// On window, so that a developer's console and the journeys can script the stand-ins.
window.services = createPreviewServices();

registerApp(window.services);
loadFonts().then(() => AppRegistry.runApplication(appConfig.name, {rootTag: document.getElementById('root')}));
