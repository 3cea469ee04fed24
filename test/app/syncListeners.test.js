import { createStore } from '../../store/createStore';
import { connectionChanged, foregroundChanged } from '../../store/deviceSlice';
import { startSession } from '../../store/sessionLifecycle';
import { createFakeDevice } from '../fakes/fakeDevice';

jest.mock('../../api/auth');

test.each([
  [1, 'a reconnect', [connectionChanged(false), connectionChanged(true)]],
  [1, 'a return to the foreground', [foregroundChanged(false), foregroundChanged(true)]],
  [0, 'a change of network while online', [connectionChanged(true)]],
])('synchronizes %d times after %s', async (expectedCount, _, actions) => {
  const device = createFakeDevice();
  const store = createStore(device);
  await store.dispatch(startSession('ana'));
  device.push.getPermission.mockClear();

  actions.forEach((action) => store.dispatch(action));

  expect(device.push.getPermission).toHaveBeenCalledTimes(expectedCount);
});
