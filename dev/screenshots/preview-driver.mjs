import { join } from 'node:path';

import { refuseReads, suspendReads, suspendRequests } from './read-faults.mjs';

const SAFE_AREA_INSETS = { top: 36, bottom: 16 };
const STEP_TIMEOUT_MS = 20_000;
const SETTLE_DELAY_MS = 450;

/** Returns the steps with which a scenario drives the browser preview and saves its screens. */
export function createPreviewDriver({ browser, previewUrl, backend, outputDirectory }) {
  const { db } = backend.context;
  let page;
  let areReadsDenied = false;

  async function closeApp() {
    await page?.context().close();
    if (areReadsDenied) await backend.actions.setReadsDenied({ isDenied: false });
    areReadsDenied = false;
  }

  /** Makes each later read stay 'suspended' or be 'refused', until the next launch. */
  async function setReadFault(readFault) {
    if (readFault === 'suspended') await suspendReads(page);
    if (readFault === 'refused') {
      await refuseReads(page, backend.actions);
      areReadsDenied = true;
    }
  }

  /** Starts the app on a new phone, signed in as `user` if one is given. Returns the Playwright page. */
  async function launchApp({
    user,
    language,
    isDark,
    width = 360,
    height = 780,
    phoneState,
    durations,
    readFault,
  } = {}) {
    await closeApp();
    const context = await browser.newContext({
      viewport: { width, height },
      deviceScaleFactor: 2,
      colorScheme: isDark ? 'dark' : 'light',
    });
    // The preview talks only to this machine.
    await context.route(
      (url) => url.hostname !== '127.0.0.1',
      (route) => route.abort(),
    );
    page = await context.newPage();
    page.setDefaultTimeout(STEP_TIMEOUT_MS);
    page.on('pageerror', (error) => {
      console.error(error.stack);
      context.close();
    });
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });

    const session = user && {
      user: { ...user, language: language ?? user.language },
      token: await backend.actions.createSessionToken({ userId: user.id }),
    };
    const preview = { connection: backend.connection, session, phoneState, durations };
    await page.addInitScript((value) => Object.assign(window, { tamaPreview: value }), preview);
    await setReadFault(readFault);
    await page.goto(previewUrl);
    return page;
  }

  /** Presses the topmost control whose accessible name is `name`, a string or a RegExp. */
  function pressButton(name, role = 'button') {
    return page.getByRole(role, { name, exact: true }).last().click();
  }

  async function pressButtons(names) {
    for (const name of names) await pressButton(name);
  }

  function findText(text) {
    return page.getByText(text).filter({ visible: true }).last();
  }

  return {
    actions: backend.actions,
    launchApp,
    closeApp,
    pressButton,
    pressButtons,
    setReadFault,
    suspendRequests: (urlPattern) => suspendRequests(page, urlPattern),
    deleteCollection: (name) => db.recursiveDelete(db.collection(name)),
    openTab: (name) => pressButton(name, 'tab'),
    typeText: (label, text) =>
      page.getByRole('textbox', { name: label, exact: true }).last().fill(text),
    waitForText: (text) => findText(text).waitFor(),
    waitUntilLoaded: () =>
      page.getByRole('progressbar', { name: 'Chargement' }).first().waitFor({ state: 'hidden' }),
    scrollToText: (text) => findText(text).evaluate((node) => node.scrollIntoView()),
    setConnected: (isConnected) =>
      page.evaluate((value) => window.tamaPhone.setConnected(value), isConnected),
    setPhoneState: (state) =>
      page.evaluate((value) => void Object.assign(window.tamaPhone, value), state),

    /** Opens each screen of `{ tab: { name: buttons } }` in turn, and awaits `onOpen(name)` on it. */
    async visitScreens(screensByTab, onOpen) {
      for (const [tab, screens] of Object.entries(screensByTab)) {
        await pressButton(tab, 'tab');
        for (const [name, buttons] of Object.entries(screens)) {
          await pressButtons(buttons);
          await onOpen(name);
          await pressButtons(buttons.map(() => 'Retour'));
        }
      }
    },

    async enterPin(pin) {
      for (const digit of pin) await pressButton(digit);
    },

    async saveScreenshot(name) {
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({ path: join(outputDirectory, `${name}.png`) });
    },
  };
}
