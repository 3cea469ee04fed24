import { groupMessages } from '../../components/chat/groupMessages';

test.each([
  ['a minute later', '2027-01-08T10:01', true, { startsDay: false }, { endsGroup: false }],
  ['an hour later', '2027-01-08T11:00', true, { startsDay: false }, { endsGroup: true }],
  ['from the other person', '2027-01-08T10:01', false, { startsDay: false }, { endsGroup: true }],
  ['on the next day', '2027-01-09T10:00', true, { startsDay: true }, { endsGroup: true }],
])('groupMessages with a second message %s', (_, time, isOwn, expectedNewer, expectedOlder) => {
  const older = { isOwn: true, createdAt: Date.parse('2027-01-08T10:00') };

  expect(groupMessages([{ isOwn, createdAt: Date.parse(time) }, older])).toMatchObject([
    expectedNewer,
    expectedOlder,
  ]);
});
