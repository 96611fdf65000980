// The entry point of a debug build that receives pushes without APNs or Firebase credentials.
import '../../global.css';

import {AppRegistry} from 'react-native';
import Config from 'react-native-config';
import {name as appName} from '../../app.json';
import {createNativeAdapters} from '../../src/adapters/native/createNativeAdapters';
import {configureApi} from '../../src/api/client';
import {App} from '../../src/App';
import {createPhonePushService} from './createPhonePushService';

const apiBaseUrl = Config.API_BASE_URL || 'http://127.0.0.1:8000';
configureApi(apiBaseUrl);

const adapters = createNativeAdapters(createPhonePushService(apiBaseUrl));

AppRegistry.registerComponent(appName, () => () => <App adapters={adapters} />);
