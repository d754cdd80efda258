// EMVCo merchant-presented QR codes in BCEAO's PI-SPI profile. A payload is a sequence of fields,
// each a two-character tag, a two-digit length in code points, and a value.
import { MAX_AMOUNT_XOF } from './amount.js';

export const MAX_QR_PAYLOAD_LENGTH = 512;

const TAGS = {
  formatIndicator: '00',
  initiationMethod: '01',
  account: '36',
  categoryCode: '52',
  currency: '53',
  amount: '54',
  country: '58',
  name: '59',
  city: '60',
  additionalData: '62',
  crc: '63',
};
const ACCOUNT_TAGS = { scheme: '00', alias: '01' };
const ADDITIONAL_DATA_TAGS = { reference: '05', channel: '11' };
const TIP_AND_FEE_TAGS = ['55', '56', '57'];
const CHANNELS = { static: '000', dynamic: '400', person: '731' };

const PAYLOAD_PREFIX = '000201';
const CRC_FIELD_PATTERN = /6304[0-9A-F]{4}$/i;
const CRC_LENGTH = 4;
const DYNAMIC_INITIATION_METHOD = '12';
const PI_SPI_SCHEME = 'int.bceao.pi';
const PLACEHOLDER = 'X';
const XOF_CURRENCY_CODE = '952';

/** Returns the CRC-16/CCITT-FALSE of `bytes` as four upper-case hexadecimal digits. */
function computeCrc(bytes) {
  let crc = 0xffff;
  for (const byte of bytes) {
    crc ^= byte << 8;
    for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
      crc = (crc & 0x8000 ? (crc << 1) ^ 0x1021 : crc << 1) & 0xffff;
    }
  }
  return crc.toString(16).toUpperCase().padStart(CRC_LENGTH, '0');
}

function computeUtf8Crc(text) {
  return computeCrc(new TextEncoder().encode(text));
}

// BCEAO's JavaScript SDK computes the CRC over the low byte of each UTF-16 code unit.
function computeLowByteCrc(text) {
  return computeCrc(text.split('').map((codeUnit) => codeUnit.charCodeAt(0) & 0xff));
}

function hasValidCrc(payload, isPiSpi) {
  const checkedText = payload.slice(0, -CRC_LENGTH);
  const crc = payload.slice(-CRC_LENGTH).toUpperCase();
  return crc === computeUtf8Crc(checkedText) || (isPiSpi && crc === computeLowByteCrc(checkedText));
}

/** Returns the values of `text` by tag, or null if a field is truncated or a tag repeats. */
function parseFields(text = '') {
  const codePoints = Array.from(text);
  const fields = new Map();
  let offset = 0;
  while (offset < codePoints.length) {
    const header = /^([0-9A-Z]{2})(\d{2})$/i.exec(codePoints.slice(offset, offset + 4).join(''));
    if (!header) return null;
    const [, tag, length] = header;
    const endOffset = offset + 4 + Number(length);
    if (endOffset > codePoints.length || fields.has(tag)) return null;
    fields.set(tag, codePoints.slice(offset + 4, endOffset).join(''));
    offset = endOffset;
  }
  return fields;
}

function isValidAmount(text) {
  return /^\d+(?:\.0*)?$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_AMOUNT_XOF;
}

/** Returns the reason for which a well-formed PI-SPI payload cannot be paid, or null. */
function findRefusalReason(fields, account, additionalData) {
  if (!account.get(ACCOUNT_TAGS.alias)) return 'MALFORMED';
  if (TIP_AND_FEE_TAGS.some((tag) => fields.has(tag))) return 'UNSUPPORTED_FEE';
  if (fields.has(TAGS.amount) && !isValidAmount(fields.get(TAGS.amount))) return 'INVALID_AMOUNT';
  // Without its reference, a dynamic code is identical to the next one for the same amount.
  const isDynamic = additionalData.get(ADDITIONAL_DATA_TAGS.channel) === CHANNELS.dynamic;
  return isDynamic && !additionalData.get(ADDITIONAL_DATA_TAGS.reference) ? 'MALFORMED' : null;
}

/** Returns `{ fields, account, additionalData }` for a payable `payload`, otherwise `{ reason }`. */
function decodePayload(payload) {
  const text = typeof payload === 'string' ? payload.trim() : '';
  if (!text.startsWith(PAYLOAD_PREFIX)) return { reason: 'NOT_EMV' };
  const fields = text.length <= MAX_QR_PAYLOAD_LENGTH ? parseFields(text) : null;
  if (!fields?.has(TAGS.crc) || !CRC_FIELD_PATTERN.test(text)) return { reason: 'MALFORMED' };

  const account = parseFields(fields.get(TAGS.account));
  const additionalData = parseFields(fields.get(TAGS.additionalData));
  const isPiSpi = account?.get(ACCOUNT_TAGS.scheme)?.toLowerCase() === PI_SPI_SCHEME;
  if (!hasValidCrc(text, isPiSpi)) return { reason: 'CRC_MISMATCH' };
  if (!account || !additionalData || !fields.has(TAGS.currency)) return { reason: 'MALFORMED' };
  if (fields.get(TAGS.currency) !== XOF_CURRENCY_CODE) return { reason: 'UNSUPPORTED_CURRENCY' };
  if (!isPiSpi) return { reason: 'UNSUPPORTED_SCHEME' };

  const reason = findRefusalReason(fields, account, additionalData);
  return reason ? { reason } : { fields, account, additionalData };
}

/** Parses a scanned `payload`. It never throws. `payeeName` is unverified text from the code. */
export function parsePaymentQr(payload) {
  const { reason, fields, account, additionalData } = decodePayload(payload);
  if (reason) return { ok: false, reason };

  const channel = additionalData.get(ADDITIONAL_DATA_TAGS.channel);
  const name = fields.get(TAGS.name);
  return {
    ok: true,
    payeeType: channel === CHANNELS.person ? 'person' : 'merchant',
    payeeId: account.get(ACCOUNT_TAGS.alias),
    payeeName: name && name !== PLACEHOLDER ? name : null,
    amountXof: fields.has(TAGS.amount) ? Number(fields.get(TAGS.amount)) : null,
    reference: additionalData.get(ADDITIONAL_DATA_TAGS.reference) || null,
  };
}

/** Reports whether `payload` is a valid code for one sale, which its `reference` identifies. */
export function isDynamicPaymentQr(payload) {
  const { reason, fields, additionalData } = decodePayload(payload);
  if (reason || !additionalData.get(ADDITIONAL_DATA_TAGS.reference)) return false;
  return (
    additionalData.get(ADDITIONAL_DATA_TAGS.channel) === CHANNELS.dynamic ||
    fields.get(TAGS.initiationMethod) === DYNAMIC_INITIATION_METHOD
  );
}

/** Encodes `[tag, value]` pairs in order, and omits each pair that has no value. */
export function encodeQrFields(pairs) {
  return pairs
    .filter(([, value]) => value)
    .map(([tag, value]) => {
      const { length } = Array.from(String(value));
      if (length > 99) throw new RangeError(`value of tag ${tag} has length ${length}, above 99`);
      return `${tag}${String(length).padStart(2, '0')}${value}`;
    })
    .join('');
}

/** Returns `encodedFields` followed by the CRC field. */
export function appendQrCrc(encodedFields) {
  const checkedText = `${encodedFields}${TAGS.crc}0${CRC_LENGTH}`;
  return checkedText + computeUtf8Crc(checkedText);
}

/**
 * Returns the payload of a code that pays `payeeId`. `payeeType` is 'merchant' or 'person'.
 * `amountXof` and `reference` are optional; `isDynamic` applies to merchants and needs a `reference`.
 */
export function createPaymentQr({ payeeType, payeeId, amountXof, reference, isDynamic = false }) {
  const merchantChannel = isDynamic ? CHANNELS.dynamic : CHANNELS.static;
  const account = encodeQrFields([
    [ACCOUNT_TAGS.scheme, PI_SPI_SCHEME],
    [ACCOUNT_TAGS.alias, payeeId],
  ]);
  const additionalData = encodeQrFields([
    [ADDITIONAL_DATA_TAGS.reference, reference],
    [ADDITIONAL_DATA_TAGS.channel, payeeType === 'person' ? CHANNELS.person : merchantChannel],
  ]);
  return appendQrCrc(
    encodeQrFields([
      [TAGS.formatIndicator, '01'],
      [TAGS.account, account],
      [TAGS.categoryCode, '0000'],
      [TAGS.currency, XOF_CURRENCY_CODE],
      [TAGS.amount, amountXof],
      [TAGS.country, 'CI'],
      [TAGS.name, PLACEHOLDER],
      [TAGS.city, PLACEHOLDER],
      [TAGS.additionalData, additionalData],
    ]),
  );
}
