/** The key of `inByKind` and `outByKind` under which reversals are counted. */
export const REVERSAL_KIND = 'reversal';

/** The default of each total. A stored monthly summary omits those that no posting has changed. */
export const EMPTY_MONTHLY_SUMMARY = {
  moneyInXof: 0,
  moneyOutXof: 0,
  feesXof: 0,
  pendingXof: 0,
  netXof: 0,
  inByKind: {},
  outByKind: {},
};

/**
 * Joins the `getStatement` replies in `pages`, and adds the running `balanceXof` to each movement.
 * It fails if a posting was committed behind the cursor between two pages; fetch the pages again.
 */
export function assembleStatement(pages) {
  const { month, openingXof, closingXof } = pages[pages.length - 1];
  let balanceXof = openingXof;
  const movements = pages
    .flatMap((page) => page.movements)
    .map((movement) => {
      balanceXof += movement.amountXof;
      return { ...movement, balanceXof };
    });
  if (balanceXof !== closingXof) return { ok: false, reason: 'STATEMENT_CHANGED' };
  return { ok: true, month, openingXof, closingXof, movements };
}
