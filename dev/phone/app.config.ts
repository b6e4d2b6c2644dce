import path from 'node:path';
import { getConfig, type ExpoConfig } from 'expo/config';

const { exp: appConfig } = getConfig(path.join(__dirname, '../../app'));

const config: ExpoConfig = {
  ...appConfig,
  name: 'Kitesurf Dev',
  experiments: {},
  _internal: undefined,
};

export default config;
