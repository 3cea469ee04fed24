import { act, render } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence, signInWithCustomToken } from 'firebase/auth';
import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { App } from '../../../App';
import { createEmulatorServices } from '../../../dev/app/emulatorServices';
import firebaseConfig from '../../../firebase.test.json';
import { createFakeDevice } from '../../fakes/fakeDevice';

import { findControl } from './actions';

export const { backend, fillRateLimit, mailbox } = global.nodeModules;

const runningPhones = new Set();

afterEach(async () => {
  await Promise.all(Array.from(runningPhones, (phone) => phone.quitApp()));
  global.fetch = global.nodeNetworkGlobals.fetch;
});

/** Returns a fake device (see fakeDevice.js) that can run the real app against the emulators. */
export function createPhone() {
  const device = createFakeDevice();
  const appName = crypto.randomUUID();
  let isOnline = true;
  let clients;

  const phone = {
    ...device,

    /** Starts the app, already signed in if `user` is given. */
    async startApp(user) {
      clients = createEmulatorServices(firebaseConfig, {
        appName,
        persistence: getReactNativePersistence(device.storage),
        firestoreSettings: { useFetchStreams: true },
      });
      if (user) {
        await signInWithCustomToken(clients.auth, await backend.auth.createCustomToken(user.id));
      }
      phone.screen = render(<App services={{ ...device, ...clients }} />);
      runningPhones.add(phone);
      if (!isOnline) {
        await phone.setOnline(false);
      }
    },

    async quitApp() {
      runningPhones.delete(phone);
      // Stops the send queue, which on a phone ends with the process.
      phone.emitEvent('connection', false);
      phone.screen.unmount();
      await deleteApp(clients.auth.app);
    },

    async restartApp() {
      await phone.quitApp();
      await phone.startApp();
    },

    async setOnline(newIsOnline) {
      isOnline = newIsOnline;
      phone.emitEvent('connection', isOnline);
      await (isOnline ? enableNetwork : disableNetwork)(clients.firestore);
    },

    readStorage: () => JSON.stringify(Array.from(device.storage.items)),

    emitEvent(eventName, value) {
      act(() => {
        device.events.emit(eventName, value);
      });
    },
  };
  return phone;
}

/** Starts the app as `user`, who has a profile, and waits for the Search screen. */
export async function startAppAs(user) {
  const phone = createPhone();
  await phone.startApp(user);
  await findControl('Describe the person');
  return phone;
}

/** Routes the next request to the callable `name` through `handleRequest(sendRequest)`. */
export function interceptNextCall(name, handleRequest) {
  const { fetch } = global.nodeNetworkGlobals;
  global.fetch = (url, options) => {
    if (!String(url).endsWith(`/${name}`)) {
      return fetch(url, options);
    }
    global.fetch = fetch;
    return handleRequest(() => fetch(url, options));
  };
}
