import { refundTransaction } from '../../functions/src/support/refund-transaction.js';
import { runSupportCommand } from './run-support-command.mjs';

await runSupportCommand({
  argumentName: 'transaction id or reference',
  execute: (context, idOrReference, isDryRun) =>
    refundTransaction(context, { idOrReference, isDryRun }),
});
