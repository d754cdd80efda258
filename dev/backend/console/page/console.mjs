const POLL_INTERVAL_MS = 1000;

function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

async function fetchJson(path, options) {
  return (await fetch(path, options)).json();
}

/** Runs an action and shows its result in `output`. A list of `{ caption, imageUrl }` shows images. */
async function runAction(name, params, output = document.getElementById('status')) {
  const { result, error } = await fetchJson(`actions/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(params),
  });
  if (result?.[0]?.imageUrl) {
    const figures = result.map(({ caption, imageUrl }) =>
      createElement(
        'figure',
        {},
        createElement('img', { src: imageUrl, alt: caption }),
        createElement('figcaption', {}, caption),
      ),
    );
    output.replaceChildren(...figures);
  } else {
    output.textContent = error ?? (result === null ? 'Done.' : JSON.stringify(result));
  }
}

function createField({ name, label, type = 'text', value = '', options }) {
  const control = options
    ? createElement('select', { name }, ...options.map((option) => new Option(option)))
    : createElement('input', { name, type, value });
  return createElement('label', {}, label, control);
}

function createForm({ title, action, fields }) {
  const output = createElement('output');
  const controls = [...fields.map(createField), createElement('button', {}, 'Run'), output];
  const form = createElement('form', {}, createElement('h2', {}, title), ...controls);
  form.onsubmit = (event) => {
    event.preventDefault();
    const entries = fields.map(({ name, type }) => {
      const { value } = form.elements[name];
      return [name, type === 'number' ? Number(value) : value];
    });
    runAction(action, Object.fromEntries(entries), output);
  };
  return form;
}

function createModeSelector(gateway, currentMode, modeLabels) {
  const modes = gateway === 'sms' ? ['approve', 'unreachable'] : Object.keys(modeLabels);
  const options = modes.map(
    (mode) => new Option(modeLabels[mode], mode, false, mode === currentMode),
  );
  const select = createElement('select', {}, ...options);
  select.onchange = () => runAction('setGatewayMode', { gateway, mode: select.value });
  return createElement('label', {}, gateway, select);
}

function createPaymentRow({ correlationId, gateway, description, amountXof, state }) {
  const createButton = (label, action, params) =>
    createElement(
      'button',
      { onclick: () => runAction(action, { correlationId, ...params }) },
      label,
    );
  const row = createElement('li', {}, `${gateway}: ${description}, ${amountXof} F, ${state}`);
  if (state === 'pending') {
    row.append(createButton('Approve', 'resolvePayment', { isApproved: true }));
    row.append(createButton('Decline', 'resolvePayment', { isApproved: false }));
  }
  if (state === 'succeeded') row.append(createButton('Refund', 'refundPayment'));
  return row;
}

let renderedLists = '';

async function renderState() {
  const { nowMs, smsInbox, payments } = await fetchJson('state');
  document.getElementById('clock').textContent = new Date(nowMs).toUTCString();

  // Replacing unchanged rows would clear a text selection and cancel a click in progress.
  const lists = JSON.stringify([smsInbox, payments]);
  if (lists === renderedLists) return;
  renderedLists = lists;
  const smsRows = smsInbox.map(({ msisdn, text }) => createElement('li', {}, `${msisdn}: ${text}`));
  document.getElementById('sms').replaceChildren(...smsRows);
  document.getElementById('payments').replaceChildren(...payments.map(createPaymentRow));
}

const [{ forms, modeLabels }, { modes }] = await Promise.all(
  ['layout', 'state'].map((path) => fetchJson(path)),
);
document.querySelector('main').append(...forms.map(createForm));
for (const [gateway, mode] of Object.entries(modes)) {
  document.getElementById('gateways').append(createModeSelector(gateway, mode, modeLabels));
}
await renderState();
setInterval(renderState, POLL_INTERVAL_MS);
