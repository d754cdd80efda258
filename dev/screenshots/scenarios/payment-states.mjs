async function openSendReview({ launchApp, pressButton, typeText }, user, amountText = '2000') {
  const page = await launchApp({ user });
  await pressButton('Envoyer');
  await typeText('Nom ou numéro', '0700000002');
  await pressButton(/07 00 00 00 02/);
  await typeText('Montant en francs', amountText);
  await pressButton('Continuer');
  return page;
}

async function openTicketReview({ launchApp, openTab, pressButtons }, user) {
  const page = await launchApp({ user });
  await openTab('Marché');
  await pressButtons([/^Festival des Lagunes/, /^Acheter/]);
  return page;
}

/** The steps from the Line tab to the gateway's request, for the payments of each gateway. */
const PAYMENTS = {
  pass: {
    gateway: 'operator',
    submit: ({ pressButtons }) => pressButtons(['Pass', /^Internet Jour/, /^Confirmer/]),
  },
  invoice: {
    gateway: 'money',
    async submit({ enterPin, pressButton, pressButtons, typeText }, user) {
      await pressButton('Fixe et fibre');
      await typeText('N° de facture', 'FB20481735');
      await pressButtons(['Continuer', /^Payer \d/]);
      await enterPin(user.pin);
    },
  },
  ticket: {
    gateway: 'money',
    async submit({ enterPin, openTab, pressButtons }, user) {
      await openTab('Marché');
      await pressButtons([/^Festival des Lagunes/, /^Acheter/]);
      await enterPin(user.pin);
    },
  },
  tv: {
    gateway: 'operator',
    async submit({ enterPin, openTab, pressButtons }, user) {
      await openTab('Marché');
      await pressButtons(['TV et VOD', /^Tama TV Essentiel/, /^S’abonner/]);
      await enterPin(user.pin);
    },
  },
  'top-up': {
    gateway: 'operator',
    async submit({ enterPin, pressButton, typeText }, user) {
      await pressButton('Recharger');
      await typeText('Montant en francs', '500');
      await pressButton(/^Acheter 500/);
      await enterPin(user.pin);
    },
  },
  'line-transfer': {
    gateway: 'operator',
    async submit({ pressButton, pressButtons, typeText }) {
      await pressButton('Transférer');
      await typeText('Nom ou numéro', '0700000002');
      await pressButton(/07 00 00 00 02/);
      await typeText('Montant en francs', '500');
      await pressButtons(['Continuer', /^Confirmer/]);
    },
  },
  repayment: {
    gateway: 'money',
    async createUser(actions) {
      const user = await actions.createBorrower({ walletXof: 50_000 });
      await actions.applyLoan({ userId: user.id });
      return user;
    },
    async submit({ enterPin, openTab, pressButtons }, user) {
      await openTab('Portefeuille');
      await pressButtons(['Prêt', /^Rembourser/]);
      await enterPin(user.pin);
    },
  },
};

function createPayer(actions) {
  return actions.createUser({ walletXof: 50_000 });
}

export async function captureBiometrics(driver) {
  const { actions, enterPin, launchApp, pressButton, pressButtons, saveScreenshot } = driver;
  const user = await actions.createUser({ walletXof: 5000 });
  await launchApp({ user, phoneState: { hasBiometrics: true } });
  await pressButton('Profil');
  await pressButton(/^Biométrie/, 'switch');
  await enterPin(user.pin);
  await driver.waitForText('Sécurité');
  await pressButtons(['Retour', 'Pass', /^Internet Jour/, 'Portefeuille']);
  await saveScreenshot('sheet-biometrics');
}

export async function captureCardPayment(driver) {
  const { actions, pressButton, saveScreenshot, waitForText } = driver;
  const page = await openTicketReview(driver, await actions.createUser({}));
  await waitForText('Il manque');
  await saveScreenshot('sheet-insufficient');
  await pressButton('Carte');
  await saveScreenshot('sheet-card');
  await pressButton(/^Confirmer/);
  await page.frameLocator('iframe').locator('[value=approve]').waitFor();
  await saveScreenshot('card-page');
}

export async function captureLock(driver) {
  const { actions, enterPin, pressButton, saveScreenshot, waitForText } = driver;
  await openSendReview(driver, await actions.createUser({ walletXof: 5000 }));
  await enterPin('0000');
  await waitForText('2 essais');
  await saveScreenshot('sheet-wrong-pin');
  await enterPin('0000');
  await waitForText('1 essai');
  await enterPin('0000');
  await waitForText('Trois codes');
  await saveScreenshot('locked');
  await pressButton('Retour');
  await pressButton('Continuer');
  await saveScreenshot('sheet-locked');
}

export async function captureLostReply(driver) {
  const { actions, enterPin, saveScreenshot, setConnected, waitForText } = driver;
  const user = await actions.createUser({ walletXof: 5000 });
  const page = await openSendReview(driver, user);
  await setConnected(false);
  await saveScreenshot('sheet-offline');
  await setConnected(true);
  await driver.suspendRequests(/Firestore|\/get\w+$/);
  const transferRoute = new Promise((resolve) => page.route('**/transfer', resolve));
  await enterPin(user.pin);
  await saveScreenshot('sheet-submitting');
  await (await transferRoute).abort();
  await waitForText('Inutile de recommencer');
  await saveScreenshot('reply-lost');
}

export async function capturePendingAndFailed(driver) {
  const { actions, launchApp, saveScreenshot, waitForText } = driver;
  for (const [name, { gateway, createUser = createPayer, submit }] of Object.entries(PAYMENTS)) {
    await actions.resetClockAndModes();
    const user = await createUser(actions);
    await actions.setLineBalances({ msisdn: user.msisdn, airtimeXof: 1000 });
    await actions.setGatewayMode({ gateway, mode: 'defer' });
    await launchApp({ user });
    await submit(driver, user);
    await waitForText('Inutile de recommencer');
    await saveScreenshot(`${name}-pending`);
    const transactions = await actions.listUserDocuments({
      collection: 'transactions',
      userId: user.id,
    });
    const { id } = transactions.find(({ state }) => state === 'pending');
    await actions.resolvePayment({ correlationId: id, isApproved: false });
    await waitForText('Paiement échoué');
    await saveScreenshot(`${name}-failed`);
  }
}

export async function captureRefusal(driver) {
  const { actions, enterPin, saveScreenshot, waitForText } = driver;
  const user = await actions.createUser({ walletXof: 5000 });
  await driver.launchApp({ user });
  await driver.pressButtons(['Pass', /^Internet Jour/, 'Portefeuille']);
  await actions.setDocument({ path: 'passes/internet-day', data: { priceXof: 250 } });
  await enterPin(user.pin);
  await waitForText('Le prix a changé');
  await saveScreenshot('sheet-price-changed');
}

export async function captureReversals(driver) {
  const { actions, launchApp, openTab, pressButton, saveScreenshot, waitForText } = driver;
  const user = await actions.createUser({ walletXof: 50_000 });
  const payment = await actions.payMerchant({ userId: user.id, amountXof: 6500 });
  await actions.refundPayment({ correlationId: payment.id });
  const tickets = await actions.buyTickets({ userId: user.id, eventId: 'nuit-du-zouglou' });
  await actions.refundTickets({ ticketId: tickets.reference });
  await launchApp({ user });
  await openTab('Portefeuille');
  for (const [name, row] of [
    ['merchant', /^Maquis/],
    ['ticket', /Zouglou/],
  ]) {
    await pressButton(row);
    await waitForText('Paiement annulé');
    await saveScreenshot(`${name}-reversed`);
    await pressButton('Terminé');
  }
}

export async function captureDailyCap(driver) {
  const { actions, launchApp, pressButton, saveScreenshot, typeText, users } = driver;
  const sender = await actions.createUser({ walletXof: 2_000_000 });
  await actions.sendMoney({ sender, recipient: users.koffi, amountXof: 1_400_000 });
  await launchApp({ user: sender });
  await pressButton('Envoyer');
  await pressButton(/^Koffi Yao/);
  await typeText('Montant en francs', '200000');
  await driver.waitForText(/plafond|limite/i);
  await saveScreenshot('amount-daily-cap');
}
