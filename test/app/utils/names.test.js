import { getInitials } from '../../../utils/names';

test.each([
  ['inês de carvalho', 'ID'],
  ['🐝 Keeper', '🐝'],
  ['森本 由紀', '森'],
  ['  ', ''],
])('getInitials(%j) is %j', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
