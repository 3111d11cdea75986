import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { parseApiUrl } from './src/api/apiUrl';
import { App } from './src/App';
import { NativePinMap } from './src/components/map/NativePinMap';
import { TilePinMap } from './src/components/map/TilePinMap';
import { scheduleBackgroundTask } from './src/device/backgroundTask';
import { createDevice } from './src/device/createDevice';
import { Services } from './src/services/Services';

const PinMap = Platform.OS === 'ios' ? NativePinMap : TilePinMap;
const device = createDevice(parseApiUrl(process.env.EXPO_PUBLIC_API_URL), PinMap);
const services = new Services(device);
const dependencies = { device, services };

scheduleBackgroundTask(() => services.synchronize());
registerRootComponent(() => <App dependencies={dependencies} />);
