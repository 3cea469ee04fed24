import { extractSignInCode, readLastMail } from '../support/mailbox.js';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
// Chromium logs every refused or failed request, and the Firestore SDK every outage.
const NETWORK_LOG_PATTERN = /^Failed to load resource|Could not reach Cloud Firestore backend/;

/** Opens the app in a browser profile of its own. `options` is a query string for the dev entry. */
export async function openAppWindow(preview, options = '') {
  const context = await preview.browser.newContext({
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor: 2,
    locale: 'en-GB',
    reducedMotion: 'reduce',
  });
  context.setDefaultTimeout(45_000);
  // A development bundle connects to Metro, which is not running.
  await context.routeWebSocket(/\/(hot|message)$/, () => {});
  const page = await context.newPage();

  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) {
      errors.push(message.text());
    }
  });

  const findControl = (label) =>
    page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
  const pressControl = (label, clickOptions) => findControl(label).click(clickOptions);
  const fillField = (label, text) => findControl(label).fill(text);
  const findText = (text) => page.getByText(text).filter({ visible: true }).first();
  const openPath = (urlPath) => page.goto(`${preview.url}${urlPath}?emulators=test&${options}`);

  await openPath('/');
  return {
    page,
    errors,
    fillField,
    openPath,
    pressControl,
    findText,
    waitForText: (text) => findText(text).waitFor(),
    waitForControl: (label) => findControl(label).waitFor(),

    async setOffline(isOffline) {
      await context.setOffline(isOffline);
      // Chromium fires no event on a computer that has no network to begin with.
      await page.evaluate(
        (type) => window.dispatchEvent(new Event(type)),
        isOffline ? 'offline' : 'online',
      );
    },

    async signIn({ email }) {
      await pressControl('Continue with email');
      await fillField('Email address', email);
      await pressControl('Send code');
      await findText('Check your email').waitFor();
      await fillField('Sign-in code', extractSignInCode(await readLastMail(email)));
    },

    /** Runs `task` while requests that match `urlPattern` fail. */
    async runWithFailedRequests(urlPattern, task) {
      await page.route(urlPattern, (route) => route.abort());
      await task();
      await page.unrouteAll({ behavior: 'wait' });
    },

    /** Runs `task` while requests that match `urlPattern` wait, and then lets them through. */
    async runWithPausedRequests(urlPattern, task) {
      const routes = [];
      await page.route(urlPattern, (route) => routes.push(route));
      await task();
      await Promise.all(routes.map((route) => route.continue()));
      await page.unrouteAll({ behavior: 'ignoreErrors' });
    },
  };
}
