import { createLineSchema, createTextSchema } from '../../functions/src/schemas.js';

describe.each([createTextSchema, createLineSchema])('%p with limits of 3 and 6', (createSchema) => {
  test.each([
    ['🐝', false],
    ['🐝🐝', true],
    ['🐝🐝🐝', true],
    ['🐝🐝🐝a', false],
  ])('counts %s in UTF-16 code units, as the app does', (text, isExpectedValid) => {
    expect(createSchema(3, 6).safeParse(text).success).toBe(isExpectedValid);
  });
});
