import { act, fireEvent, screen } from '@testing-library/react-native';

import { runAction } from './app';
import { network } from './network';

/** Presses the button named `name` once it is enabled. The last match is the one on top. */
export async function pressButton(name, role = 'button') {
  const matches = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(matches.at(-1));
}

export function openTab(name) {
  return pressButton(name, 'tab');
}

export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  fireEvent.changeText(input, text);
}

export async function enterPin(pin) {
  await screen.findAllByRole('button', { name: '0', disabled: false });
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
