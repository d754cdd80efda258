import { formatMobileNumber } from '@tama/functions/domain/mobile-number';

/** Returns the `name` and `subtitle` that identify `recipient`, whose name can be null. */
export function describeRecipient({ name, msisdn }) {
  const number = formatMobileNumber(msisdn);
  return name ? { name, subtitle: number } : { name: number };
}
