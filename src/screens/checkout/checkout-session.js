// A page creates frames at these URLs for its own content.
const LOCAL_FRAME_URLS = ['about:blank', 'about:srcdoc'];

/** Returns the hosted page on which `transaction` waits for the user's authorization, or null. */
export function getOpenCheckout(transaction) {
  return (transaction?.state === 'pending' && transaction.details?.checkout) || null;
}

function parseHttpUrl(text) {
  try {
    const url = new URL(text);
    return ['http:', 'https:'].includes(url.protocol) ? url : null;
  } catch {
    return null;
  }
}

/** Returns 'return', 'allowed' or 'blocked' for a navigation of the hosted page to `urlText`. */
export function classifyUrl(urlText, { allowedOrigins, returnUrl }) {
  if (LOCAL_FRAME_URLS.includes(urlText)) return 'allowed';
  const url = parseHttpUrl(urlText);
  if (!url) return 'blocked';

  const { origin, pathname } = new URL(returnUrl);
  if (url.origin === origin && url.pathname === pathname) return 'return';
  const isAllowed = allowedOrigins.some((allowed) => new URL(allowed).origin === url.origin);
  return isAllowed ? 'allowed' : 'blocked';
}
