import { setWalletFrozen } from '../../functions/src/support/freeze-wallet.js';
import { runSupportCommand } from './run-support-command.mjs';

await runSupportCommand({
  argumentName: 'mobile number',
  execute: (context, msisdn, isDryRun) =>
    setWalletFrozen(context, { msisdn, isFrozen: true, isDryRun }),
});
