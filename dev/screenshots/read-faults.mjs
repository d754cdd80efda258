const FIRESTORE_URL = /google\.firestore/;
const READ_CALLABLE_URL = /\/(refreshLine|getConsumption|getLoanEligibility|quoteOrder|lookUp\w+)$/;
const BUSY_REPLY = {
  status: 503,
  json: { error: { status: 'UNAVAILABLE', details: { reason: 'BUSY' } } },
};

/** Keeps each later request whose URL matches `urlPattern` pending, by never continuing its route. */
export function suspendRequests(page, urlPattern) {
  return page.route(urlPattern, () => {});
}

export async function suspendReads(page) {
  await suspendRequests(page, FIRESTORE_URL);
  await suspendRequests(page, READ_CALLABLE_URL);
}

/** Fails each later read. Firestore's denial outlasts `page`, until `setReadsDenied` ends it. */
export async function refuseReads(page, actions) {
  await actions.setReadsDenied({ isDenied: true });
  await page.route(READ_CALLABLE_URL, (route) => route.fulfill(BUSY_REPLY));
}
