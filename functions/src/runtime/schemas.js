import { z } from 'zod';

import { MAX_AMOUNT_XOF } from '../domain/amount.js';
import { parseMobileNumber } from '../domain/mobile-number.js';
import { RequestError } from '../domain/request-error.js';

const REASON_PATTERN = /^[A-Z_]+$/;

export const amountSchema = z.int('INVALID_AMOUNT').min(1).max(MAX_AMOUNT_XOF, 'AMOUNT_TOO_LARGE');
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,99}$/);
export const languageSchema = z.enum(['fr', 'en']);
export const pinSchema = z.string().regex(/^\d{4}$/);

/** Returns a schema that outputs `field` of `parseText(text)`, a domain parser, or its `reason`. */
export function createParserSchema(parseText, field) {
  return z
    .string()
    .max(64)
    .transform((text, refinementContext) => {
      const result = parseText(text);
      if (!result.ok) refinementContext.addIssue({ code: 'custom', message: result.reason });
      return result[field];
    });
}

/** Accepts a mobile number in any format that `parseMobileNumber` reads, and outputs E.164. */
export const msisdnSchema = createParserSchema(parseMobileNumber, 'msisdn');

// JSON can carry an unpaired surrogate, which has no UTF-8 encoding and so fails in Firestore.
function assertWellFormed(value, path = []) {
  if (typeof value === 'string' && !value.isWellFormed()) {
    const field = path.join('.');
    throw new RequestError('INVALID_INPUT', `field "${field}" is not valid Unicode`, { field });
  }
  if (typeof value !== 'object' || value === null) return;
  for (const [key, child] of Object.entries(value)) assertWellFormed(child, [...path, key]);
}

/**
 * Returns `data` parsed by `schema`, or throws a RequestError that names the first invalid field.
 * A schema message in upper snake case becomes the reason; any other gives INVALID_INPUT.
 */
export function parseInput(schema, data) {
  const result = schema.safeParse(data);
  if (result.success) {
    assertWellFormed(result.data);
    return result.data;
  }

  const [issue] = result.error.issues;
  const field = issue.path.join('.');
  const reason = REASON_PATTERN.test(issue.message) ? issue.message : 'INVALID_INPUT';
  throw new RequestError(reason, `field "${field}" failed the ${issue.code} check`, { field });
}
