import { findControl } from '../support/phone/actions';
import { createConversation } from '../support/phone/people';
import { startAppAs } from '../support/phone/phone';

let phone;

beforeEach(async () => {
  phone = await startAppAs((await createConversation()).ben);
  await phone.quitApp();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

async function overwriteEntries(keyPrefix, text) {
  const keys = (await phone.storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  expect(keys).not.toEqual([]);
  await Promise.all(keys.map((key) => phone.storage.setItem(key, text)));
}

test.each(['{"version":1,"da', 'null', '{"version":1,"data":42}'])(
  'the app starts when every stored entry is %s',
  async (text) => {
    await overwriteEntries('somewho/', text);

    await phone.startApp();

    expect(await findControl('Inbox, 1 unread')).toBeOnTheScreen();
  },
);

test('the app starts signed out when the stored session is corrupt', async () => {
  await overwriteEntries('firebase:authUser', '{"uid":');

  await phone.startApp();

  expect(await findControl('Continue with email')).toBeOnTheScreen();
});
