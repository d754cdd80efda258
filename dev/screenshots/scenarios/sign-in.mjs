import { SMALL_PHONE } from '../variants.mjs';

async function requestCode(driver, msisdn) {
  await driver.typeText('Votre numéro de mobile', msisdn);
  await driver.pressButton('Recevoir le code');
  await driver.waitForText('Saisissez le code');
  const messages = await driver.actions.listSms({ msisdn });
  return messages.at(-1).text;
}

export async function captureNewUser(driver) {
  const { actions, enterPin, launchApp, pressButton, saveScreenshot, typeText, waitForText } =
    driver;
  await launchApp({ phoneState: { hasBiometrics: true } });
  await typeText('Votre numéro de mobile', '0700000001');
  await saveScreenshot('number');
  await typeText('Votre numéro de mobile', '2722445566');
  await pressButton('Recevoir le code');
  await saveScreenshot('number-landline');

  const smsText = await requestCode(driver, await actions.createMsisdn());
  await typeText('Code SMS', '000000');
  await waitForText('Code incorrect ou expiré');
  await saveScreenshot('code-refused');
  await typeText('Code SMS', smsText);
  await enterPin('13');
  await saveScreenshot('create-pin');
  await enterPin('571357');
  await waitForText('Payez d’un geste');
  await saveScreenshot('biometrics-offer');
  await pressButton('Plus tard');
  await pressButton('Portefeuille', 'tab');
  await waitForText('Aucune opération');
  await saveScreenshot('wallet-empty');
}

export async function captureReturningUser(driver) {
  const { actions, enterPin, launchApp, saveScreenshot, typeText, waitForText } = driver;
  const { msisdn } = await actions.createUser();
  await launchApp({ isDark: true, ...SMALL_PHONE });
  await typeText('Code SMS', await requestCode(driver, msisdn));
  await enterPin('0000');
  await waitForText('2 essais');
  await saveScreenshot('enter-pin-wrong-dark-320');
  await enterPin('00000000');
  await waitForText('Portefeuille bloqué');
  await saveScreenshot('locked-dark-320');
}

export async function captureUnregisteredSim({ actions, launchApp, openTab, saveScreenshot }) {
  await launchApp({ user: await actions.createUser({ name: null }) });
  await openTab('Portefeuille');
  await saveScreenshot('no-wallet');
}
