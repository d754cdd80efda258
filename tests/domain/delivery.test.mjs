import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getDeliveryFee, getExpectedDeliveryDay } from '@tama/functions/domain/delivery';
import { parseDeliveryAddress } from '@tama/functions/domain/delivery-address';

const VALID_VALUES = {
  commune: 'Yopougon',
  neighborhood: 'Niangon',
  landmark: 'Près du marché',
  phone: '0700000001',
};

test('delivery costs more in the suburbs', () => {
  assert.deepEqual([getDeliveryFee('Cocody', 5000), getDeliveryFee('Anyama', 5000)], [1500, 2500]);
});

test('delivery is free from 100,000 F', () => {
  assert.deepEqual(
    [getDeliveryFee('Cocody', 99_999), getDeliveryFee('Cocody', 100_000)],
    [1500, 0],
  );
});

test('an address is parsed with single spaces and an E.164 number', () => {
  const { address } = parseDeliveryAddress({ ...VALID_VALUES, landmark: ' Près  du\nmarché ' });

  assert.deepEqual([address.landmark, address.phone], ['Près du marché', '+2250700000001']);
});

for (const [field, value, reason] of [
  ['commune', 'Bouaké', 'UNKNOWN_COMMUNE'],
  ['neighborhood', undefined, 'FIELD_REQUIRED'],
  ['neighborhood', 'a'.repeat(61), 'TEXT_TOO_LONG'],
  ['landmark', 'ici', 'TEXT_TOO_SHORT'],
  ['phone', '07 00 00', 'INVALID_NUMBER_LENGTH'],
]) {
  test(`an invalid ${field} gives ${reason}`, () => {
    assert.deepEqual(parseDeliveryAddress({ ...VALID_VALUES, [field]: value }), {
      ok: false,
      reason,
      field,
    });
  });
}

for (const [description, commune, orderTime, expectedDay] of [
  ['on Monday before 15:00 arrives on Tuesday', 'Cocody', '2027-01-11T14:59Z', '2027-01-12'],
  ['on Monday at 15:00 arrives on Wednesday', 'Cocody', '2027-01-11T15:00Z', '2027-01-13'],
  ['on Saturday arrives on Monday', 'Cocody', '2027-01-16T09:00Z', '2027-01-18'],
  ['on Sunday arrives on Tuesday', 'Cocody', '2027-01-17T09:00Z', '2027-01-19'],
  ['for the suburbs takes two days', 'Songon', '2027-01-11T09:00Z', '2027-01-13'],
]) {
  test(`an order ${description}`, () => {
    assert.equal(getExpectedDeliveryDay(commune, Date.parse(orderTime)), Date.parse(expectedDay));
  });
}
