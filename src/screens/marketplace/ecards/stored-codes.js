import { getCodePageQuery, STORED_CODES_ENTRY } from '../../../api/queries/content';

/** Returns the codes of both lists, newest first. For one id, the copy in `preferredCodes` is used. */
function mergeCodes(codes, preferredCodes) {
  const codesById = new Map([...codes, ...preferredCodes].map((code) => [code.id, code]));
  return [...codesById.values()].sort((a, b) => b.purchasedAt - a.purchasedAt);
}

/** Leaves out the codes taken from a receipt, because earlier codes may still be missing. */
export function listDownloadedCodes(codes = []) {
  return codes.filter(({ isFromReceipt }) => !isFromReceipt);
}

/** Resolves to every code of `userId`. It reads only those bought since the last download. */
export async function downloadCodes({ api, cache }, userId) {
  const sinceMs = listDownloadedCodes(cache.getData(STORED_CODES_ENTRY))[0]?.purchasedAt ?? 0;
  const descriptor = getCodePageQuery(userId, sinceMs);
  const downloadedCodes = [];
  let page;
  do {
    page = await api.fetchQuery({ ...descriptor, after: downloadedCodes.at(-1) });
    downloadedCodes.push(...page);
  } while (page.length === descriptor.limit);
  return mergeCodes(cache.getData(STORED_CODES_ENTRY) ?? [], downloadedCodes);
}

/** Stores the code of a succeeded `transaction`, so that it needs no further request. */
export function storeReceiptCode(cache, { id, counterparty, amountXof, createdAt, details }) {
  const code = {
    ...details,
    id,
    product: counterparty,
    denominationXof: amountXof,
    purchasedAt: createdAt,
    isFromReceipt: true,
  };
  cache.setData(STORED_CODES_ENTRY, mergeCodes([code], cache.getData(STORED_CODES_ENTRY) ?? []));
}
