import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Platform } from 'react-native';

import { App } from '../App';

import { createBrowserServices } from './app/browserServices';
import { createDemoAccountPicker } from './app/demoAccountPicker';
import { createPhoneServices } from './app/phoneServices';

preventAutoHideAsync();

const { DemoAccountPicker, credentials } = createDemoAccountPicker();
const platformServices = Platform.OS === 'web' ? createBrowserServices() : createPhoneServices();
const services = { ...platformServices, credentials };

registerRootComponent(() => (
  <>
    <App services={services} />
    <DemoAccountPicker />
  </>
));
