import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';

import firebaseConfig from '../../firebase.dev.json';

import { createDevServices } from './devServices';

/** The emulators run on the computer that serves the bundle. */
export function createPhoneServices() {
  return createDevServices(firebaseConfig, {
    host: Constants.expoConfig.hostUri.split(':')[0],
    persistence: getReactNativePersistence(AsyncStorage),
  });
}
