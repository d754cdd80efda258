import { RequestError } from '@tama/functions/domain/request-error';
import { assembleStatement } from '@tama/functions/domain/statements';

const MAX_ATTEMPT_COUNT = 2;

async function fetchPages(api, month) {
  const pages = [];
  let cursor = null;
  do {
    const page = await api.callFunction('getStatement', { month, cursor });
    pages.push(page);
    cursor = page.nextCursor;
  } while (cursor);
  return pages;
}

/** Resolves to the whole statement of `month`. It starts again if a posting arrives between pages. */
export async function fetchStatement(api, month) {
  for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt += 1) {
    const statement = assembleStatement(await fetchPages(api, month));
    if (statement.ok) return statement;
  }
  throw new RequestError('STATEMENT_CHANGED', `movements of ${month} do not add up to closingXof`);
}
