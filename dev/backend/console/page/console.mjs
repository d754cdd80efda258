import { createElement, createPanel } from './create-element.mjs';
import { runAction } from './run-action.mjs';

const POLL_INTERVAL_MS = 1000;

async function fetchJson(path) {
  return (await fetch(path)).json();
}

function createField({ name, label, type = 'text', value = '', options }) {
  const control = options
    ? createElement('select', { name }, ...options.map((option) => new Option(option)))
    : createElement('input', { name, type, value, required: true });
  return createElement('label', {}, label, control);
}

function createFormPanel({ title, action, fields }) {
  const output = createElement('output');
  const button = createElement('button', {}, 'Run');
  const form = createElement('form', {}, ...fields.map(createField), button, output);
  form.onsubmit = (event) => {
    event.preventDefault();
    const entries = fields.map(({ name, type }) => {
      const { value } = form.elements[name];
      return [name, type === 'number' ? Number(value) : value.trim()];
    });
    runAction(action, Object.fromEntries(entries), output);
  };
  return createPanel('forms', title, form);
}

function createModeSelector(gateway, modeLabels) {
  const modes = gateway === 'sms' ? ['approve', 'unreachable'] : Object.keys(modeLabels);
  const options = modes.map((mode) => new Option(modeLabels[mode], mode));
  const select = createElement('select', { id: `mode-${gateway}` }, ...options);
  select.onchange = () => runAction('setGatewayMode', { gateway, mode: select.value });
  return createElement('label', {}, gateway, select);
}

function createRow({ title, text }) {
  const lines = [createElement('strong', {}, title), createElement('span', {}, text)];
  return createElement('li', {}, createElement('div', {}, ...lines));
}

function createPaymentRow({ correlationId, gateway, description, amountXof, state }) {
  function createButton(label, action, params) {
    const handleClick = () => runAction(action, { correlationId, ...params });
    return createElement('button', { onclick: handleClick }, label);
  }
  const row = createRow({
    title: `${amountXof.toLocaleString('en')} F · ${state}`,
    text: `${gateway}: ${description}`,
  });
  if (state === 'pending') {
    row.append(createButton('Approve', 'resolvePayment', { isApproved: true }));
    row.append(createButton('Decline', 'resolvePayment', { isApproved: false }));
  }
  if (state === 'succeeded') row.append(createButton('Refund', 'refundPayment'));
  return row;
}

let renderedStateJson = '';

function renderState({ nowMs, ...state }) {
  document.getElementById('clock').textContent = `Server clock: ${new Date(nowMs).toUTCString()}`;

  // Replacing unchanged rows would clear a text selection and cancel a click in progress.
  const stateJson = JSON.stringify(state);
  if (stateJson === renderedStateJson) return;
  renderedStateJson = stateJson;
  document.getElementById('sms').replaceChildren(...state.smsInbox.map(createRow));
  document.getElementById('payments').replaceChildren(...state.payments.map(createPaymentRow));
  for (const [gateway, mode] of Object.entries(state.modes)) {
    document.getElementById(`mode-${gateway}`).value = mode;
  }
}

function renderOutage() {
  document.getElementById('clock').textContent = 'No reply from the backend: run npm run dev.';
}

const [layout, initialState] = await Promise.all(['layout', 'state'].map(fetchJson));
document.getElementById('pin').textContent = layout.pin;
document.getElementById('logins').append(...layout.logins.map(createRow));
document.getElementById('actions').append(...layout.forms.map(createFormPanel));
for (const gateway of Object.keys(initialState.modes)) {
  document.getElementById('gateways').append(createModeSelector(gateway, layout.modeLabels));
}
renderState(initialState);
setInterval(() => fetchJson('state').then(renderState, renderOutage), POLL_INTERVAL_MS);
