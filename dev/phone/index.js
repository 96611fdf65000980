// The entry point of a debug build that receives pushes without APNs or Firebase credentials.
import '../../global.css';

import {AppRegistry} from 'react-native';
import Config from 'react-native-config';
import {name as appName} from '../../app.json';
import {createNativeAdapters} from '../../src/adapters/native/createNativeAdapters';
import {configureApi} from '../../src/api/client';
import {App} from '../../src/App';
import {createPhonePushService} from './createPhonePushService';

configureApi(Config.API_BASE_URL);

const adapters = createNativeAdapters(
  createPhonePushService(Config.API_BASE_URL),
);

AppRegistry.registerComponent(appName, () => () => <App adapters={adapters} />);
