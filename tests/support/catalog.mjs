import { randomUUID } from 'node:crypto';

/** Returns a valid `products` record in the import format, with a new id. */
export function createProductRecord(fields) {
  return {
    id: randomUUID(),
    category: 'accessory',
    name: { fr: 'Écouteurs', en: 'Earphones' },
    description: { fr: 'Sans fil.', en: 'Wireless.' },
    highlights: [],
    warrantyMonths: 6,
    imageUrl: 'https://example.com/earphones.png',
    priceXof: 9000,
    suppliedCount: 10,
    sortIndex: 0,
    ...fields,
  };
}
