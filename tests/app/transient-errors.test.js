import { isTransientError } from '../../src/api/errors';

test.each([
  ['BUSY', true],
  ['TIMEOUT', true],
  ['RECIPIENT_HAS_NO_WALLET', false],
])('isTransientError of %s is %s', (reason, expected) => {
  expect(isTransientError({ reason })).toBe(expected);
});
