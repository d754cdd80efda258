function formatFault({ location, field, message }) {
  return [location, field, message].filter(Boolean).join(': ');
}

/** Lists every fault of a catalog. A fault is `{ location, field?, message }`. */
export class CatalogError extends Error {
  constructor(faults) {
    super(faults.map(formatFault).join('\n'));
    this.name = 'CatalogError';
    this.faults = faults;
  }
}
