import { LONG_NAME, SMALL_PHONE } from '../variants.mjs';

async function openProfile(driver, options) {
  const page = await driver.launchApp(options);
  await driver.pressButton(options.language === 'en' ? 'Profile' : 'Profil');
  return page;
}

async function enterSmsCode({ actions, typeText, waitForText }, user) {
  await waitForText('Saisissez le code');
  await typeText('Code SMS', await actions.getLatestSmsCode(user));
}

async function openSignInPin(driver, user, options) {
  await driver.launchApp(options);
  await driver.typeText('Votre numéro de mobile', user.msisdn);
  await driver.pressButton('Recevoir le code');
  await enterSmsCode(driver, user);
}

async function submitIdentityNumber({ pressButton, typeText }, identityNumber) {
  await typeText('Numéro de la pièce d’identité', identityNumber);
  await pressButton('Continuer');
}

export async function captureBiometricsAndPinChange(driver) {
  const { actions, enterPin, pressButton, saveScreenshot, waitForText } = driver;
  const user = await actions.createUser({ name: 'Awa Koné' });
  const page = await openProfile(driver, { user, phoneState: { hasBiometrics: true } });
  await pressButton(/^Biométrie/, 'switch');
  await saveScreenshot('biometrics-pin');
  await enterPin(user.pin);
  await waitForText('Sécurité');
  await saveScreenshot('profile');

  await pressButton('Changer mon code secret');
  await enterPin('0000');
  await waitForText('2 essais');
  await saveScreenshot('change-pin-wrong');
  await enterPin(user.pin);
  await waitForText('Choisissez 4 chiffres');
  await saveScreenshot('change-pin-new');
  await page.route('**/changePin', (route) => route.abort(), { times: 1 });
  await enterPin('97319731');
  await waitForText('Changement non confirmé');
  await saveScreenshot('change-pin-unconfirmed');
  await pressButton('Réessayer');
  await waitForText('Code secret modifié');
  await saveScreenshot('change-pin-done');
}

export async function captureInformationPages(driver) {
  const { pressButton, saveScreenshot, users } = driver;
  const page = await openProfile(driver, { user: users.awa, phoneState: { canOpenUrls: false } });
  await pressButton('Informations personnelles');
  await saveScreenshot('personal-info');
  await pressButton('Modifier mon nom');
  await saveScreenshot('personal-info-edit');
  await pressButton('Fermer');
  await pressButton('Retour');
  await pressButton(/^Langue/);
  await saveScreenshot('language');
  await pressButton('Fermer');
  await pressButton('Aide et assistance');
  await pressButton('Mon paiement reste en cours');
  await saveScreenshot('help');
  await pressButton('Ouvrir le groupe d’assistance');
  await saveScreenshot('help-fallback');
  await pressButton('Fermer');
  await pressButton('Retour');
  await pressButton('Confidentialité');
  await saveScreenshot('privacy');
  await page.getByText('Contacter l’assistance').scrollIntoViewIfNeeded();
  await saveScreenshot('privacy-end');
  await pressButton('Retour');
  await page.getByText('Tama par Telecom Money').scrollIntoViewIfNeeded();
  await saveScreenshot('profile-end');
  await driver.setConnected(false);
  await pressButton('Se déconnecter');
  await saveScreenshot('sign-out-offline');
}

export async function capturePendingReset(driver) {
  const { actions, enterPin, launchApp, pressButton, saveScreenshot, waitForText } = driver;
  const user = await actions.createUser({ name: 'Awa Koné' });
  await actions.startPinReset(user);
  await launchApp({ user });
  await waitForText('Ce n’est pas vous');
  await saveScreenshot('reset-on-home');
  await pressButton('Annuler');
  await saveScreenshot('reset-cancel');
  await enterPin(user.pin);
  await waitForText('Réinitialisation annulée');
  await saveScreenshot('reset-cancelled');
}

export async function capturePinReset(driver) {
  const { actions, enterPin, pressButton, saveScreenshot, waitForText } = driver;
  const user = await actions.createUser({});
  await openSignInPin(driver, user);
  await waitForText('Saisissez votre code secret');
  await saveScreenshot('sign-in-pin');
  await pressButton('Code secret oublié');
  await saveScreenshot('reset-identity');
  await submitIdentityNumber(driver, 'CI004417208');
  await saveScreenshot('reset-new-pin');
  await enterPin('97319731');
  await enterSmsCode(driver, user);
  await waitForText('2 essais');
  await saveScreenshot('reset-identity-mismatch');
  await submitIdentityNumber(driver, await actions.getIdentityNumber(user));
  await waitForText('Demande enregistrée');
  await saveScreenshot('reset-requested');

  await openSignInPin(driver, user, { isDark: true, ...SMALL_PHONE });
  await waitForText('Nouveau code secret actif');
  await saveScreenshot('sign-in-reset-dark-320');
  await enterPin('000000000000');
  await waitForText('Portefeuille bloqué');
  await saveScreenshot('sign-in-locked-dark-320');
  await pressButton('Code secret oublié');
  await saveScreenshot('reset-requested-dark-320');
}

export async function capturePinResetRefusal(driver) {
  const { actions, enterPin, pressButton, saveScreenshot, waitForText } = driver;
  const user = await actions.createUser({ name: null });
  await openProfile(driver, { user });
  await saveScreenshot('profile-no-wallet');
  await pressButton('Code secret oublié');
  await submitIdentityNumber(driver, 'CI004417208');
  await enterPin('97319731');
  await enterSmsCode(driver, user);
  await waitForText('Réinitialisation impossible');
  await saveScreenshot('reset-refused');
}

export async function captureProfileVariants(driver) {
  const { actions, pressButton, saveScreenshot, setConnected } = driver;
  const user = await actions.createUser({ name: LONG_NAME });
  const phoneState = { hasBiometrics: true };
  await openProfile(driver, { user, isDark: true, language: 'en', phoneState });
  await saveScreenshot('profile-dark-en');
  await pressButton('Help and support');
  await saveScreenshot('help-dark-en');

  await openProfile(driver, { user, language: 'fr', ...SMALL_PHONE });
  await setConnected(false);
  await saveScreenshot('profile-offline-320');
  await pressButton('Informations personnelles');
  await saveScreenshot('personal-info-offline-320');
  await pressButton('Retour');
  await pressButton('Changer mon code secret');
  await saveScreenshot('change-pin-offline-320');
}

export async function captureRenderError(driver) {
  const { actions, enterPin, pressButton, saveScreenshot, waitForText } = driver;
  // Without its list the fake haptics throw, in the effect that follows a wrong PIN.
  const phoneState = { hapticSignals: null };
  await openProfile(driver, { user: await actions.createUser({}), phoneState });
  await pressButton('Changer mon code secret');
  await enterPin('0000');
  await waitForText('Tama a rencontré un problème');
  await saveScreenshot('render-error');
}

export async function captureSuspendedAccount(driver) {
  const { actions, enterPin, launchApp, pressButton, saveScreenshot, waitForText } = driver;
  const user = await actions.createUser({});
  await launchApp({ user });
  await pressButton('Profil');
  await pressButton('Changer mon code secret');
  await saveScreenshot('change-pin');
  await enterPin('0000');
  await waitForText('2 essais');
  await actions.freezeWallet({ msisdn: user.msisdn });
  await enterPin(user.pin);
  await waitForText('Votre numéro de mobile');
  await saveScreenshot('session-revoked');

  await openSignInPin(driver, user);
  await waitForText('Compte suspendu');
  await saveScreenshot('suspended');
}
