import { createHash, createHmac, timingSafeEqual } from 'node:crypto';

/** Returns the SHA-256 of `text` in hexadecimal. */
export function computeSha256(text) {
  return createHash('sha256').update(text).digest('hex');
}

/** Returns the HMAC-SHA-256 of `text` in hexadecimal. */
export function computeHmac(secret, text) {
  return createHmac('sha256', secret).update(text).digest('hex');
}

/** Compares two strings in constant time. */
export function isSameSecret(actual, expected) {
  return timingSafeEqual(Buffer.from(computeSha256(actual)), Buffer.from(computeSha256(expected)));
}

/** Returns a UUID that is a function of `name`, with the version 4 layout that partners validate. */
export function deriveUuid(name) {
  return computeSha256(name).replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*$/, '$1-$2-4$3-a$4-$5');
}

/** Returns the X-Signature header of a partner request. */
export function computePartnerSignature(secret, correlationId, rawBody) {
  return computeHmac(secret, `${correlationId}.${rawBody}`);
}
