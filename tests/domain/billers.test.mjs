import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseBillerReference, parseInvoiceId } from '@tama/functions/domain/bill-reference';
import { getDistanceKm, searchBillers, sortBillers } from '@tama/functions/domain/billers';

const ABIDJAN = { latitude: 5.32, longitude: -4.02, address: 'Abidjan' };
const BOUAKE = { latitude: 7.69, longitude: -5.03, address: 'Bouaké' };
const METER_FORMAT = { isNumeric: true, minLength: 11, maxLength: 11 };
const BILLERS = [
  { name: 'Zénith', keywords: [], location: ABIDJAN },
  { name: 'Électra', keywords: ['courant'], location: null },
  { name: 'Express', keywords: [], location: BOUAKE },
  { name: 'eau vive', keywords: [], location: null },
];

function listNames(billers) {
  return billers.map(({ name }) => name);
}

test('without a position the order is alphabetical, with É beside E', () => {
  assert.deepEqual(listNames(sortBillers(BILLERS)), ['eau vive', 'Électra', 'Express', 'Zénith']);
});

test('with a position the nearest biller is first, and those without a location are last', () => {
  const names = listNames(sortBillers(BILLERS, ABIDJAN));

  assert.deepEqual(names, ['Zénith', 'Express', 'eau vive', 'Électra']);
});

test('one degree of latitude is 111 km', () => {
  assert.equal(Math.round(getDistanceKm(ABIDJAN, { ...ABIDJAN, latitude: 6.32 })), 111);
});

for (const [query, expectedName] of [
  ['ELECTRA', 'Électra'],
  ['courant', 'Électra'],
  ['bouake', 'Express'],
]) {
  test(`the query "${query}" finds ${expectedName}`, () => {
    assert.deepEqual(listNames(searchBillers(BILLERS, query)), [expectedName]);
  });
}

test('spaces, dashes and case do not change an invoice ID', () => {
  assert.deepEqual(parseInvoiceId(' fb-2048\u00a017–35 '), { ok: true, invoiceId: 'FB20481735' });
});

test('an invoice ID with other symbols is invalid', () => {
  assert.deepEqual(parseInvoiceId('FB20&limit=9'), { ok: false, reason: 'INVALID_INVOICE_ID' });
});

test('separators do not change a biller reference', () => {
  assert.equal(parseBillerReference('2400 000-0017', METER_FORMAT).reference, '24000000017');
});

for (const text of ['2400000001', '240000000177', '2400000001A']) {
  test(`${text} is not an 11-digit reference`, () => {
    assert.equal(parseBillerReference(text, METER_FORMAT).reason, 'INVALID_REFERENCE');
  });
}
