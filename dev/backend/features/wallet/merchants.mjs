import { randomUUID } from 'node:crypto';

import { toDataURL } from 'qrcode';

import { appendQrCrc, createPaymentQr } from '../../../../functions/src/domain/payment-qr.js';

export const MERCHANTS = {
  restaurant: {
    id: '0b6f5c1e-7d24-4a83-9c50-1e2f3a4b5c61',
    name: 'Maquis du Plateau',
    shortCode: '100201',
    address: 'Le Plateau, Abidjan',
  },
  supermarket: {
    id: '5a1c9e70-3b68-4f12-8d47-6c7b8a9d0e12',
    name: 'Supérette Belle Lagune',
    shortCode: '100202',
    address: 'Cocody Angré, Abidjan',
  },
  bakery: {
    id: 'c83d2f49-91a5-4e07-b6d8-4f5e6a7b8c23',
    name: 'Boulangerie L’Épi d’Éburnie',
    shortCode: '100203',
    address: 'Yopougon Selmer, Abidjan',
  },
  hardwareStore: {
    id: 'e47a8b15-6c30-4d99-a2f1-9a0b1c2d3e34',
    name: 'Quincaillerie Générale des Frères Ouattara et Associés',
    shortCode: '100204',
    address: 'Quartier Commerce, Bouaké',
  },
};

const CRC_FIELD_LENGTH = 8;

/** Returns a QR payload of a sample merchant. Each dynamic code gets a new reference by default. */
export function createMerchantQr(
  backend,
  { merchantId = MERCHANTS.restaurant.id, amountXof, isDynamic = false, reference },
) {
  return createPaymentQr({
    payeeType: 'merchant',
    payeeId: merchantId,
    amountXof,
    isDynamic,
    reference: reference ?? (isDynamic ? `VENTE-${randomUUID().slice(0, 8).toUpperCase()}` : null),
  });
}

/** Returns a payload for each case that the scanner handles, by name. */
export function getSampleQrPayloads(backend) {
  const withAmount = createMerchantQr(backend, { amountXof: 1500 });
  const fieldsInEuros = withAmount.slice(0, -CRC_FIELD_LENGTH).replace('5303952', '5303978');
  return {
    withAmount,
    withoutAmount: createMerchantQr(backend, { merchantId: MERCHANTS.supermarket.id }),
    dynamic: createMerchantQr(backend, { amountXof: 2500, isDynamic: true }),
    unknownMerchant: createMerchantQr(backend, { merchantId: randomUUID() }),
    damaged: withAmount.replace('54041500', '54049500'),
    otherCurrency: appendQrCrc(fieldsInEuros),
    url: 'https://menu.example/maquis-du-plateau',
  };
}

const QR_CAPTIONS = {
  withAmount: `${MERCHANTS.restaurant.name}, 1,500 F (short code ${MERCHANTS.restaurant.shortCode})`,
  withoutAmount: `${MERCHANTS.supermarket.name}, no amount (short code ${MERCHANTS.supermarket.shortCode})`,
  dynamic: 'Dynamic code, 2,500 F, payable once',
  unknownMerchant: 'Refused: unknown merchant',
  damaged: 'Refused: damaged code',
  otherCurrency: 'Refused: another currency',
  url: 'Refused: a URL',
};

export function renderSampleQrCodes(backend) {
  return Promise.all(
    Object.entries(getSampleQrPayloads(backend)).map(async ([name, payload]) => ({
      caption: QR_CAPTIONS[name],
      imageUrl: await toDataURL(payload, { width: 260 }),
    })),
  );
}

/** Pays a sample merchant by its short code. Resolves to the Transaction. */
export function payMerchant(
  { actions },
  { userId, amountXof, shortCode = MERCHANTS.restaurant.shortCode, ageMs },
) {
  const data = { shortCode, amountXof, expectedTotalXof: amountXof };
  return actions.makePayment({ name: 'payMerchant', userId, data, ageMs });
}
