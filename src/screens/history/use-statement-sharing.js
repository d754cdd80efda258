import { t } from '@lingui/core/macro';
import { RequestError } from '@tama/functions/domain/request-error';

import { fetchStatement } from '../../api/fetch-statement';
import { useUser } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { useRuntime } from '../../hooks/use-runtime';
import { createStatementCsv } from './statement-csv';
import { createStatementHtml } from './statement-html';

/** Returns the action `run(month, format)`, which shares a statement as 'pdf' or 'csv'. */
export function useStatementSharing() {
  const { api, clock, device } = useRuntime();
  const user = useUser();

  function shareDocument(statement, format) {
    const { month } = statement;
    const baseName = t`tama-statement-${month}`;
    const file = { fileName: `${baseName}.${format}`, title: t`Tama statement` };
    if (format === 'csv') {
      return device.documents.shareCsv({ ...file, text: createStatementCsv(statement) });
    }
    const holder = { name: user.registeredName, msisdn: user.msisdn };
    const html = createStatementHtml(statement, { holder, issuedAt: clock.now() });
    return device.documents.sharePdf({ ...file, html });
  }

  return useAction(async (month, format) => {
    const statement = await fetchStatement(api, month);
    await shareDocument(statement, format).catch((error) => {
      throw new RequestError('SHARING_FAILED', `${format} sharing failed: ${error.message}`);
    });
  });
}
