import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SERVER_DIRECTORY = path.join(__dirname, '../../functions/src');
const MESSAGE_DIRECTORY = path.join(__dirname, '../../src/utils/error-messages');
// A string literal in upper snake case that has an underscore or is the reason of a RequestError.
const REASON_PATTERN = /(?<=')[A-Z]+(?:_[A-Z]+)+(?=')|(?<=RequestError\(\s*')[A-Z]+(?=')/g;
// These files name settings and audit violations, not refusals.
const IGNORED_FILES = ['settings.js', path.join('ledger', 'audit-checks.js')];

const PARTNER_OR_SCRIPT_REASONS = [
  'AMBIGUOUS_REFERENCE',
  'AMOUNT_MISMATCH',
  'BODY_TOO_LARGE',
  'CODE_DELIVERED',
  'INVALID_SIGNATURE',
  'METHOD_NOT_ALLOWED',
  'NOT_FOUND',
  'NOT_REVERSIBLE',
  'ORDER_CANCELLED',
  'ORDER_NOT_PAID',
  'PAYEE_FUNDS_INSUFFICIENT',
  'TICKET_NOT_FOUND',
  'TICKET_REFUNDED',
  'TICKET_USED',
  'USER_NOT_FOUND',
  'WALLET_NOT_FOUND',
];

// The app reacts to these itself: a field's own hint, the PIN check, or the existing request.
const HANDLED_REASONS = [
  'FIELD_REQUIRED',
  'PIN_ALREADY_SET',
  'RETURN_ALREADY_REQUESTED',
  'TEXT_TOO_LONG',
  'TEXT_TOO_SHORT',
];

function listServerReasons() {
  const reasons = readdirSync(SERVER_DIRECTORY, { recursive: true })
    .filter((name) => name.endsWith('.js') && !IGNORED_FILES.includes(name))
    .map((name) => readFileSync(path.join(SERVER_DIRECTORY, name), 'utf8'))
    .flatMap((source) => source.match(REASON_PATTERN) ?? []);
  return [...new Set(reasons)];
}

function listReasonsWithMessage() {
  return readdirSync(MESSAGE_DIRECTORY)
    .filter((name) => name !== 'index.js')
    .flatMap((name) => Object.keys(require(path.join(MESSAGE_DIRECTORY, name)).default));
}

test('every refusal that a callable can send to the app has a message', () => {
  const reasonsWithMessage = listReasonsWithMessage();

  const otherReasons = listServerReasons().filter((reason) => !reasonsWithMessage.includes(reason));

  expect(otherReasons.sort()).toEqual([...PARTNER_OR_SCRIPT_REASONS, ...HANDLED_REASONS].sort());
});
