import { BANKS } from './banks.mjs';
import { PAGE_TEXT } from './page-text.mjs';
import { getSessionStatus } from './sessions.mjs';

const CARD_PROCESSOR = { name: 'Cauri Pay', monogram: 'CP', color: '#3730a3' };
const LOCK_ICON = `<svg viewBox="0 0 24 24" aria-hidden="true">
  <rect x="5" y="11" width="14" height="10" rx="2"/><path d="M8 11V7a4 4 0 0 1 8 0v4"/></svg>`;

function escapeHtml(text) {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function formatAmount({ amountXof, body }) {
  return `${amountXof.toLocaleString(body.language).replaceAll('\u202f', '\u00a0')}\u00a0F`;
}

function renderRow(label, value) {
  return `<div><dt>${escapeHtml(label)}</dt><dd>${escapeHtml(value)}</dd></div>`;
}

function renderButton(decision, label) {
  return `<button name="decision" value="${decision}">${escapeHtml(label)}</button>`;
}

// The test card is read-only and its fields have no name, so that nobody submits a real one.
function renderCardField(label, value) {
  return `<label>${escapeHtml(label)}<input readonly value="${escapeHtml(value)}"></label>`;
}

function renderLayout(session, title, content) {
  const { language, bankId } = session.body;
  const text = PAGE_TEXT[language];
  const brand = BANKS.find(({ id }) => id === bankId) ?? CARD_PROCESSOR;
  return `<!doctype html>
<html lang="${escapeHtml(language)}" style="--brand: ${brand.color}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(brand.name)}</title>
<link rel="stylesheet" href="/checkout/page.css">
<header>
  <div class="brand">
    <span class="monogram">${escapeHtml(brand.monogram)}</span>
    <div>
      <strong>${escapeHtml(brand.name)}</strong>
      <small>${LOCK_ICON}${escapeHtml(text.secureConnection)}</small>
    </div>
  </div>
  <h1>${escapeHtml(title)}</h1>
  <p class="amount">${formatAmount(session)}</p>
</header>
<main>${content}</main>
<footer>${escapeHtml(text.simulation)}</footer>
</html>`;
}

function renderBankForm(session, text) {
  return `<dl>
      ${renderRow(text.account, `${text.accountName} •• 4821`)}
      ${renderRow(text.payee, text.wallet)}
      ${renderRow(text.reference, session.body.reference)}
    </dl>
    <form method="post">
      ${renderButton('approve', `${text.authorize} ${formatAmount(session)}`)}
      ${renderButton('decline', text.decline)}
      ${renderButton('cancel', text.cancel)}
    </form>`;
}

function renderCardForm(session, text) {
  return `<dl>
      ${renderRow(text.purchase, session.body.description)}
      ${renderRow(text.reference, session.body.reference)}
    </dl>
    <section class="card-fields">
      ${renderCardField(text.cardNumber, '4000 0012 3456 7899')}
      ${renderCardField(text.cardExpiry, '12 / 35')}
      ${renderCardField(text.cardCode, '•••')}
    </section>
    <form method="post">
      ${renderButton('approve', `${text.pay} ${formatAmount(session)}`)}
      ${renderButton('decline', text.declineCard)}
      ${renderButton('cancel', text.cancel)}
    </form>`;
}

/** Returns the HTML of the page on which the payer decides on an open `session`. */
export function renderAuthorizationPage(session) {
  const text = PAGE_TEXT[session.body.language];
  return session.body.method === 'bank'
    ? renderLayout(session, text.bankTitle, renderBankForm(session, text))
    : renderLayout(session, text.cardTitle, renderCardForm(session, text));
}

/** Returns the HTML of the page at the return URL, which only reports the status of `session`. */
export function renderStatusPage(session) {
  const text = PAGE_TEXT[session.body.language];
  const content = `<dl>${renderRow(text.reference, session.body.reference)}</dl>
    <p>${escapeHtml(text.returnToApp)}</p>`;
  return renderLayout(session, text.statuses[getSessionStatus(session)], content);
}
