import { formatAge } from '../../../utils/format';

jest.useFakeTimers({ now: Date.parse('2027-01-08T12:00') });

test.each([
  ['2027-01-08T12:05', 'Just now'],
  ['2027-01-08T11:30', '30 min ago'],
  ['2027-01-08T10:00', '2 h ago'],
  ['2027-01-07T23:00', 'Yesterday'],
  ['2027-01-04T10:00', 'Mon'],
  ['2027-01-01T10:00', '1 Jan'],
  ['2026-12-28T10:00', '28 Dec 2026'],
])('formatAge(%s) is %s', (time, expectedText) => {
  expect(formatAge(Date.parse(time))).toBe(expectedText);
});
