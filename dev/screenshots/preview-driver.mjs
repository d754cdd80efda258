import { join } from 'node:path';

const SAFE_AREA_INSETS = { top: 36, bottom: 16 };
const STEP_TIMEOUT_MS = 20_000;
const SETTLE_DELAY_MS = 450;

/** Returns the steps with which a scenario drives the browser preview and saves its screens. */
export function createPreviewDriver({ browser, previewUrl, backend, outputDirectory }) {
  let page;

  async function closeApp() {
    await page?.context().close();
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
    await page.goto(previewUrl);
    return page;
  }

  /** Presses the topmost control whose accessible name is `name`, a string or a RegExp. */
  function pressButton(name, role = 'button') {
    return page.getByRole(role, { name, exact: true }).last().click();
  }

  return {
    actions: backend.actions,
    launchApp,
    closeApp,
    pressButton,
    openTab: (name) => pressButton(name, 'tab'),
    typeText: (label, text) =>
      page.getByRole('textbox', { name: label, exact: true }).last().fill(text),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).last().waitFor(),
    setConnected: (isConnected) =>
      page.evaluate((value) => window.tamaPhone.setConnected(value), isConnected),
    setPhoneState: (state) =>
      page.evaluate((value) => void Object.assign(window.tamaPhone, value), state),

    async enterPin(pin) {
      for (const digit of pin) await pressButton(digit);
    },

    async saveScreenshot(name) {
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({ path: join(outputDirectory, `${name}.png`) });
    },
  };
}
