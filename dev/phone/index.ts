import { createNativeDevice } from '@kitesurf/app/device/native/native-device';
import { start } from '@kitesurf/app/start';
import { createLocalBilling } from '@kitesurf/kit/local-billing';

const device = createNativeDevice();
start({ ...device, billing: createLocalBilling(device.apiUrl) });
