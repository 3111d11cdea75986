import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { TilePinMap } from '../src/components/map/TilePinMap';
import { createDevice } from '../src/device/createDevice';
import type { Device } from '../src/device/types';
import { Services } from '../src/services/Services';
import { captureImage, getSceneUrl } from './browser/captureImage';
import { exposeControls } from './browser/controls';
import { createBrowserDevice } from './browser/createBrowserDevice';
import type { DemoPhone } from './demo/addDemoInspection';
import { seedPhoneAtDemoSignIn } from './demo/seedDemoPhone';

/** The development server listens on the port after the bundler's. */
function getApiUrl(bundlerHost: string): string {
  const { hostname, port } = new URL(`http://${bundlerHost}`);
  return `http://${hostname}:${Number(port) + 1}`;
}

function startApp(device: Device, captureScene: DemoPhone['captureScene']): Services {
  const dependencies = { device, services: new Services(device) };
  seedPhoneAtDemoSignIn({ ...dependencies, captureScene });
  registerRootComponent(() => <App dependencies={dependencies} />);
  return dependencies.services;
}

/** In the preview, a drive's consent page opens in a popup, which only hands its result back. */
const isConsentPopup = maybeCompleteAuthSession().type === 'success';

if (Platform.OS !== 'web') {
  startApp(createDevice(getApiUrl(Constants.expoConfig!.hostUri!), TilePinMap), null);
} else if (location.hostname === 'localhost') {
  // A drive's consent page returns to 127.0.0.1, and must share the preview's origin.
  location.hostname = '127.0.0.1';
} else if (!isConsentPopup) {
  void createBrowserDevice(getApiUrl(location.host)).then((device) =>
    exposeControls(
      device,
      startApp(device, (plate, slot) => captureImage(getSceneUrl(plate, slot))),
    ),
  );
}
