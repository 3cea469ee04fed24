import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { Image } from 'expo-image';
import { AppState, Linking, Share } from 'react-native';

import { photoPicker } from './photoPicker';

export function createDeviceServices() {
  // NetInfo would otherwise poll a third-party host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    storage: AsyncStorage,
    photoPicker,
    images: {
      getSource: (url) => ({ uri: url }),
      clearCache: () => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]),
    },
    device: {
      subscribeToConnection,
      subscribeToForeground,
      subscribeToLinks,
      openSettings: () => Linking.openSettings(),
      shareText: (message) => Share.share({ message }),
    },
  };
}

// isConnected is null until the first reading, which counts as online.
function subscribeToConnection(onChange) {
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}

function subscribeToForeground(onChange) {
  const subscription = AppState.addEventListener('change', (state) => onChange(state === 'active'));
  return () => subscription.remove();
}

function subscribeToLinks(onUrl) {
  Linking.getInitialURL().then((url) => url && onUrl(url));
  const subscription = Linking.addEventListener('url', ({ url }) => onUrl(url));
  return () => subscription.remove();
}
