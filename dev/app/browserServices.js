import { browserLocalPersistence } from 'firebase/auth';

import devConfig from '../../firebase.dev.json';
import testConfig from '../../firebase.test.json';

import { createDevServices } from './devServices';
import { createPushStandIn } from './pushStandIn';

// As on a phone, a multiline input grows with its text, and the field's frame shows the focus.
const PREVIEW_STYLES = 'textarea { field-sizing: content; } input, textarea { outline: none; }';

/** Reads `?emulators=test`, `?photos=denied` and `?notifications=denied` from the page's URL. */
export function createBrowserServices() {
  const options = new URLSearchParams(window.location.search);
  const services = createDevServices(options.get('emulators') === 'test' ? testConfig : devConfig, {
    host: window.location.hostname,
    persistence: browserLocalPersistence,
  });
  document.head.insertAdjacentHTML('beforeend', `<style>${PREVIEW_STYLES}</style>`);

  return {
    ...services,
    push: createPushStandIn(options.get('notifications') ?? 'granted'),
    photoPicker: {
      ...services.photoPicker,
      requestPermission: async () => options.get('photos') !== 'denied',
    },
    device: {
      ...services.device,
      subscribeToConnection,
      openSettings: () => window.alert('On a phone, this opens the system settings.'),
      shareText: (text) => window.prompt('On a phone, this opens the share sheet.', text),
    },
  };
}

// NetInfo reports offline on a computer without a network, although the emulators are reachable.
function subscribeToConnection(onChange) {
  const controller = new AbortController();
  window.addEventListener('online', () => onChange(true), { signal: controller.signal });
  window.addEventListener('offline', () => onChange(false), { signal: controller.signal });
  return () => controller.abort();
}
