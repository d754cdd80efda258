/** Groups an 11-digit meter number as `2400 000 0017`. Any other reference is returned unchanged. */
export function formatReference(reference) {
  return reference.replace(/^(\d{4})(\d{3})(\d{4})$/, '$1\u00a0$2\u00a0$3');
}
