/** Creates a table of sums, in which a missing key counts as 0. */
export function createTotals() {
  const totals = new Map();
  const getTotal = (key) => totals.get(key) ?? 0;
  return {
    getTotal,
    listKeys: () => [...totals.keys()],
    /** Adds `amount` to the total of `key`, and returns the new total. */
    addAmount(key, amount) {
      totals.set(key, getTotal(key) + amount);
      return getTotal(key);
    },
  };
}

/** Returns a Map from each value of `field` to the `records` that have it, in their order. */
export function groupRecords(records, field) {
  const groups = new Map();
  for (const record of records) {
    if (!groups.has(record[field])) groups.set(record[field], []);
    groups.get(record[field]).push(record);
  }
  return groups;
}
