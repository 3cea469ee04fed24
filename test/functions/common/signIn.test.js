import { normalizeSignInCode } from '../../../functions/common/signIn.js';

test.each([' 012 345\n', '012-345', '０１２３４５', '٠١٢٣٤٥', '012345 is your Somewho code'])(
  'normalizeSignInCode(%j) is 012345',
  (text) => {
    expect(normalizeSignInCode(text)).toBe('012345');
  },
);
