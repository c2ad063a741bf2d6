// Defines crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {
  nativeAdapters,
  registerNotificationHandlers,
} from './src/platform/native';

function PhoneApp() {
  return <App adapters={nativeAdapters} />;
}

registerNotificationHandlers();
AppRegistry.registerComponent(appName, () => PhoneApp);
