import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { getReactNativePersistence } from 'firebase/auth';

import { App } from './App';
import { readAppConfig } from './services/config';
import { createCredentials } from './services/credentials';
import { createDeviceServices } from './services/device';
import { createFirebaseServices } from './services/firebase';
import { push } from './services/push';

preventAutoHideAsync();

const config = readAppConfig();
const deviceServices = createDeviceServices();
const persistence = getReactNativePersistence(deviceServices.storage);
const services = {
  ...deviceServices,
  ...createFirebaseServices(config, { persistence }),
  config,
  credentials: createCredentials(config.google),
  push,
};

registerRootComponent(() => <App services={services} />);
