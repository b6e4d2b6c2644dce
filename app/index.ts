import { createNativeDevice } from './src/device/native/native-device';
import { start } from './src/start';

start(createNativeDevice());
