import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { parseApiUrl } from './src/api/apiUrl';
import { App } from './src/App';
import { scheduleBackgroundTask } from './src/device/backgroundTask';
import { createDevice } from './src/device/createDevice';
import { Services } from './src/services/Services';

const device = createDevice(parseApiUrl(process.env.EXPO_PUBLIC_API_URL));
const services = new Services(device);
const dependencies = { device, services };

scheduleBackgroundTask(() => services.synchronize());
registerRootComponent(() => <App dependencies={dependencies} />);
