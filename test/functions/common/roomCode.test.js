import { normalizeRoomCode } from '../../../functions/common/roomCode.js';

test.each([
  ' p4t-n8r ',
  'P4T – N8R',
  '“P4TN8R”.',
  'ｐ４ｔｎ８ｒ',
  'somewho://join/P4TN8R',
  'https://functions.example/invite/p4tn8r/?utm_source=slide',
  'Join “Makers” on Somewho with the code P4TN8R: https://functions.example/invite/P4TN8R',
])('normalizeRoomCode(%j) is P4TN8R', (text) => {
  expect(normalizeRoomCode(text)).toBe('P4TN8R');
});
