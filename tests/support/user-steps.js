import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { runAction } from './app';
import { network } from './network';

/** Resolves to the topmost enabled control with `role` and `label`. findByRole is twice as slow. */
function findEnabledControl(label, role) {
  return waitFor(() => {
    const control = screen
      .queryAllByLabelText(label)
      .findLast(({ props }) => props.role === role && !props.accessibilityState?.disabled);
    if (!control) throw new Error(`No enabled control has role ${role} and label ${label}`);
    return control;
  });
}

export async function pressButton(label, role = 'button') {
  fireEvent.press(await findEnabledControl(label, role));
}

export function openTab(name) {
  return pressButton(name, 'tab');
}

export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  fireEvent.changeText(input, text);
}

export async function enterPin(pin) {
  await findEnabledControl('0', 'button');
  const keys = Array.from(pin, (digit) => screen.getAllByLabelText(digit).at(-1));
  keys.forEach((key) => fireEvent.press(key));
}

/** Switches airplane mode: the phone reports no connection, and no request leaves it. */
export function setAirplaneMode(phone, isEnabled) {
  network.isReachable = !isEnabled;
  act(() => phone.setConnected(!isEnabled));
}

/** From the first screen of a new install, switches to English and asks for the code of `msisdn`. */
export async function requestSignInCode(msisdn) {
  await pressButton('English');
  await typeText('Your mobile number', msisdn);
  await pressButton('Get the code');
}

export async function enterSmsCode(msisdn) {
  await screen.findByLabelText('SMS code');
  const messages = await runAction('listSms', { msisdn });
  await typeText('SMS code', messages.findLast(({ text }) => /^\d{6}/.test(text)).text);
}

/** From Home, opens the amount screen of a send to `recipient` and types `amountText`. */
export async function startSend(recipient, amountText) {
  await pressButton('Send');
  await typeText('Name or number', recipient.msisdn);
  await pressButton(/Use this number/);
  await typeText('Amount in francs', amountText);
}

/** From Home, sends `amountText` to `recipient` and enters `pin`. */
export async function sendMoney(recipient, amountText, pin) {
  await startSend(recipient, amountText);
  await pressButton('Continue');
  await enterPin(pin);
}
