import * as fc from 'fast-check';

import { sendMessage } from '../../api/chat';
import { createStore } from '../../store/createStore';
import { connectionChanged, foregroundChanged } from '../../store/deviceSlice';
import { messageQueued, selectUnsentMessages } from '../../store/outboxSlice';
import { startSession } from '../../store/sessionLifecycle';
import { sessionEnded } from '../../store/sessionSlice';
import { createFakeDevice } from '../fakes/fakeDevice';

jest.mock('../../api/auth');
jest.mock('../../api/chat');
jest.useFakeTimers();

const LATENCY_MS = 100;
const NETWORK_ERROR = Object.assign(new Error('connection lost'), { code: 'functions/internal' });
const RECIPIENT = { userId: 'ben', displayName: 'Ben', photoUrl: null };

const waitForLatency = () => new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
const queueMessage = (store, text) =>
  store.dispatch(messageQueued({ conversationId: 'chat', recipient: RECIPIENT, text }));

async function startStore(device = createFakeDevice()) {
  const store = createStore(device);
  await store.dispatch(startSession('ana'));
  return store;
}

/** Like the server, stores each clientId once. `faults` decides the outcome of the next requests. */
function simulateServer() {
  const server = { faults: [], bodiesByClientId: new Map() };
  sendMessage.mockImplementation(async (services, { clientId, body }) => {
    const fault = server.faults.shift();
    await waitForLatency();
    if (fault !== 'lostRequest') {
      server.bodiesByClientId.set(clientId, body);
    }
    await waitForLatency();
    if (fault) {
      throw NETWORK_ERROR;
    }
  });
  return server;
}

afterEach(() => {
  jest.clearAllTimers();
  sendMessage.mockReset();
});

test('every message arrives once and in order through 500 random fault sequences', async () => {
  const stepName = fc.constantFrom(
    'queueText',
    'loseRequest',
    'loseReply',
    'goOffline',
    'goOnline',
    'restartApp',
  );
  const sequence = fc.array(fc.tuple(stepName, fc.constantFrom(0, 50, 150, 1500)), {
    minLength: 10,
    maxLength: 40,
  });

  async function runSequence(steps) {
    const server = simulateServer();
    const device = createFakeDevice();
    const queuedBodies = [];
    let store = await startStore(device);
    const actions = {
      queueText: () =>
        queuedBodies.push(queueMessage(store, `Text ${queuedBodies.length}`).payload.body),
      loseRequest: () => server.faults.push('lostRequest'),
      loseReply: () => server.faults.push('lostReply'),
      goOffline: () => store.dispatch(connectionChanged(false)),
      goOnline: () => store.dispatch(connectionChanged(true)),
      async restartApp() {
        // Stops the old queue without touching storage, as ending the process would.
        store.dispatch(sessionEnded());
        store = await startStore(device);
      },
    };

    for (const [name, delayMs] of [...steps, ['goOnline', 3_600_000]]) {
      await actions[name]();
      await jest.advanceTimersByTimeAsync(delayMs);
    }

    expect(Array.from(server.bodiesByClientId.values())).toEqual(queuedBodies);
    expect(selectUnsentMessages(store.getState())).toEqual([]);
  }

  await fc.assert(fc.asyncProperty(sequence, runSequence), { seed: 1, numRuns: 500 });
}, 600_000);

describe('while every request fails', () => {
  let store;

  beforeEach(async () => {
    sendMessage.mockRejectedValue(NETWORK_ERROR);
    store = await startStore();
    queueMessage(store, 'Hi');
    await jest.advanceTimersByTimeAsync(10_000);
  });

  test('retries after 1, 2 and 4 seconds', () => {
    expect(sendMessage).toHaveBeenCalledTimes(4);
  });

  test.each([connectionChanged(true), foregroundChanged(true)])(
    'retries at once after $type',
    async (action) => {
      store.dispatch(action);
      await jest.advanceTimersByTimeAsync(1);

      expect(sendMessage).toHaveBeenCalledTimes(5);
    },
  );
});

test('stores a message before it sends it', async () => {
  const device = createFakeDevice();
  const store = await startStore(device);
  device.storage.setItem = waitForLatency;

  queueMessage(store, 'Hi');
  await jest.advanceTimersByTimeAsync(LATENCY_MS - 1);
  expect(sendMessage).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(2);
  expect(sendMessage).toHaveBeenCalledTimes(1);
});
