import { rejectRequest } from '../support/faults';
import {
  expectNoText,
  expectText,
  fillField,
  findControl,
  openChat,
  pressControl,
} from '../support/phone/actions';
import { createConversation } from '../support/phone/people';
import { backend, interceptNextCall, startAppAs } from '../support/phone/phone';

const NOTE = 'Keeps sending adverts';
let ana;

beforeEach(async () => {
  const conversation = await createConversation();
  ana = conversation.ana;
  await startAppAs(conversation.ben);
  await openChat(ana);
  await pressControl('More options');
  await pressControl('Report');
  await pressControl('Spam');
  await fillField('Note (optional)', NOTE);
});

test('a failed report can be sent again with its note', async () => {
  interceptNextCall('fileReport', rejectRequest);
  await pressControl('Submit report');

  await pressControl('Try again');

  await expectText("Thanks, we'll review");
  expect(await backend.readCollection('reports')).toContainEqual(
    expect.objectContaining({ target_id: ana.id, note: NOTE }),
  );
});

test('"Keep editing" after Close keeps the note', async () => {
  await pressControl('Close');

  await pressControl('Keep editing');

  expect(await findControl('Note (optional)')).toHaveDisplayValue(NOTE);
});

test('"Discard" after Close closes the sheet', async () => {
  await pressControl('Close');

  await pressControl('Discard');

  await expectNoText('Report this profile');
});
