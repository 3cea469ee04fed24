import { createDeviceServices } from '../../services/device';
import { LOOPBACK_HOST } from '../emulatorAddresses';

import { createEmulatorServices } from './emulatorServices';
import { createPushStandIn } from './pushStandIn';

export function createDevServices(firebaseConfig, { host, persistence }) {
  const deviceServices = createDeviceServices();
  return {
    ...deviceServices,
    ...createEmulatorServices(firebaseConfig, { host, persistence }),
    // Stored photo URLs name the loopback address, which on a phone is the phone itself.
    images: {
      ...deviceServices.images,
      getSource: (url) => ({ uri: url.replace(LOOPBACK_HOST, host) }),
    },
    push: createPushStandIn('granted'),
  };
}
