import { groupMessages } from '../../components/chat/groupMessages';
import { formatAge } from '../../utils/format';
import { splitHighlights } from '../../utils/highlights';
import { getInitials } from '../../utils/names';

const parseTime = (text) => new Date(text).getTime();
jest.useFakeTimers({ now: parseTime('2027-01-08T12:00') });

test.each([
  ['2027-01-08T12:05', 'Just now'],
  ['2027-01-08T11:30', '30 min ago'],
  ['2027-01-08T10:00', '2 h ago'],
  ['2027-01-07T23:00', 'Yesterday'],
  ['2027-01-04T10:00', 'Mon'],
  ['2027-01-01T10:00', '1 Jan'],
  ['2026-12-28T10:00', '28 Dec 2026'],
])('formatAge(%s) is %s', (time, expectedText) => {
  expect(formatAge(parseTime(time))).toBe(expectedText);
});

test.each([
  ['inês de carvalho', 'ID'],
  ['🐝 Keeper', '🐝'],
  ['森本 由紀', '森'],
  ['  ', ''],
])('getInitials(%j) is %j', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test('splitHighlights repeats no text when quotes overlap', () => {
  expect(splitHighlights('I keep city bees.', ['city bees', 'keep city', 'absent'])).toEqual([
    { text: 'I ', isHighlighted: false },
    { text: 'keep city', isHighlighted: true },
    { text: ' bees', isHighlighted: true },
    { text: '.', isHighlighted: false },
  ]);
});

test.each([
  ['a minute later', '2027-01-08T10:01', true, { startsDay: false }, { endsGroup: false }],
  ['an hour later', '2027-01-08T11:00', true, { startsDay: false }, { endsGroup: true }],
  ['from the other person', '2027-01-08T10:01', false, { startsDay: false }, { endsGroup: true }],
  ['on the next day', '2027-01-09T10:00', true, { startsDay: true }, { endsGroup: true }],
])('groupMessages with a second message %s', (_, time, isOwn, expectedNewer, expectedOlder) => {
  const older = { isOwn: true, createdAt: parseTime('2027-01-08T10:00') };

  expect(groupMessages([{ isOwn, createdAt: parseTime(time) }, older])).toMatchObject([
    expectedNewer,
    expectedOlder,
  ]);
});
