// Audits the ledger of GOOGLE_CLOUD_PROJECT, read-only, with the application default credentials, or
// in the emulator at FIRESTORE_EMULATOR_HOST. Exits with 1 on a violation and 2 without a project.
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { auditLedger } from '../functions/src/ledger/audit-ledger.js';

const projectId = process.env.GOOGLE_CLOUD_PROJECT;
if (!projectId) {
  console.error('Set GOOGLE_CLOUD_PROJECT to the id of the project to audit.');
  process.exit(2);
}
// The emulator needs no credentials, so the client must not look for a metadata server.
if (process.env.FIRESTORE_EMULATOR_HOST) process.env.METADATA_SERVER_DETECTION = 'none';

const report = await auditLedger(getFirestore(initializeApp({ projectId })));

console.log(`Project ${projectId} at ${new Date(report.readAt).toISOString()}`);
console.log(`Postings: ${report.postingCount}`);
console.log(`Transactions: ${report.transactionCount}`);
console.log(`Wallets: ${report.walletCount}`);
console.log(`Refunds that a partner refused: ${report.refusedRefunds.length}`);
for (const { id, reference, amountXof } of report.refusedRefunds) {
  console.log(`  ${reference} transactions/${id}: ${amountXof} XOF`);
}
console.log(`Violations: ${report.violations.length}`);
for (const { code, path, message } of report.violations) {
  console.log(`  ${code} ${path}: ${message}`);
}
process.exitCode = report.violations.length > 0 ? 1 : 0;
