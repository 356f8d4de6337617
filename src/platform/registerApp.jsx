import {AppRegistry} from 'react-native';
import App from '../../App.jsx';
import appManifest from '../../app.json';

export function registerApp(platform) {
  function Root() {
    return <App platform={platform} />;
  }
  AppRegistry.registerComponent(appManifest.name, () => Root);
}
