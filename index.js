import './global.css';

import {AppRegistry} from 'react-native';
import Config from 'react-native-config';
import {name as appName} from './app.json';
import {createNativeAdapters} from './src/adapters/native/createNativeAdapters';
import {configureApi} from './src/api/client';
import {App} from './src/App';

if (!Config.API_BASE_URL) {
  throw new Error('API_BASE_URL is not set: add it to .env and rebuild');
}
configureApi(Config.API_BASE_URL);

// Created before the first render, so that they receive the notification tap of a cold start.
const adapters = createNativeAdapters();

AppRegistry.registerComponent(appName, () => () => <App adapters={adapters} />);
