import {AppRegistry} from 'react-native';
import appConfig from '../../app.json' with {type: 'json'};
import {App} from './App.js';

export function registerApp(services) {
  function Root() {
    return <App services={services} />;
  }
  AppRegistry.registerComponent(appConfig.name, () => Root);
}
