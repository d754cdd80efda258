import { i18n } from '@lingui/core';

import { formatDate } from '../../src/utils/format-dates';

test.each([
  ['fr', '2027-03-01', '1er mars 2027'],
  ['fr', '2027-03-21', '21 mars 2027'],
  ['en', '2027-03-01', '1 Mar 2027'],
])('formatDate in %s writes %s as "%s"', (locale, isoDate, expectedText) => {
  i18n.loadAndActivate({ locale, messages: {} });

  expect(formatDate(Date.parse(isoDate))).toBe(expectedText);
});
