import { MERCHANTS } from '../../backend/features/wallet/merchants.mjs';
import { SMALL_PHONE } from '../variants.mjs';

async function scanCode(page, payload) {
  await page.waitForFunction(() => window.tamaPhone.scanner);
  await page.evaluate((text) => window.tamaPhone.scanner.onScan(text), payload);
}

export async function captureDeniedCamera(driver) {
  const { launchApp, pressButton, saveScreenshot, typeText, users, waitForText } = driver;
  await launchApp({ user: users.awa, phoneState: { acceptsCameraPrompt: false } });
  await pressButton('Scanner');
  await saveScreenshot('camera-denied');
  await typeText('Code marchand', '100202');
  await pressButton('Continuer');
  await typeText('Montant en francs', '3750');
  await waitForText('Supérette');
  await saveScreenshot('amount');
}

export async function captureScan(driver) {
  const { actions, enterPin, launchApp, pressButton, saveScreenshot, users, waitForText } = driver;
  const payloads = await actions.getSampleQrPayloads();
  const page = await launchApp({ user: users.awa });
  await pressButton('Scanner');
  await saveScreenshot('scanner');
  await pressButton('Allumer la lampe');
  await scanCode(page, payloads.damaged);
  await saveScreenshot('damaged-code-with-torch');
  await scanCode(page, payloads.dynamic);
  await waitForText('Maquis du Plateau');
  await saveScreenshot('review');
  await pressButton('Fermer');
  await saveScreenshot('cancelled');
  await pressButton('Reprendre');
  await enterPin(users.awa.pin);
  await waitForText('Payé à Maquis');
  await saveScreenshot('receipt');
}

export async function captureSmallPhoneInEnglish(driver) {
  const { actions, launchApp, pressButton, saveScreenshot, setConnected, typeText } = driver;
  const { users, waitForText } = driver;
  const { unknownMerchant } = await actions.getSampleQrPayloads();
  const merchantId = MERCHANTS.hardwareStore.id;
  const page = await launchApp({
    user: await actions.createUser({ walletXof: 1_000_000, language: 'en' }),
    isDark: true,
    ...SMALL_PHONE,
  });
  await pressButton('Scan');
  await scanCode(page, unknownMerchant);
  await waitForText('No Tama merchant');
  await saveScreenshot('unknown-merchant-320');
  await scanCode(page, await actions.createMerchantQr({ merchantId, amountXof: 1_485_000 }));
  await waitForText('Quincaillerie');
  await saveScreenshot('review-insufficient-dark-320');
  await pressButton('Close');
  await pressButton('Enter the merchant code');
  await typeText('Merchant code', '1002');
  await pressButton('Continue');
  await saveScreenshot('code-error-dark-320');

  const offlinePage = await launchApp({ user: users.awa });
  await pressButton('Scanner');
  await driver.suspendRequests('**/lookUpMerchant');
  await scanCode(offlinePage, unknownMerchant);
  await saveScreenshot('checking');
  await setConnected(false);
  await saveScreenshot('offline');
}
