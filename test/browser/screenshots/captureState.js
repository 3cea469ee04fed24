import { PHONE_VIEWPORT } from '../appWindow.js';

export const OUTPUT_DIRECTORY = 'screenshots';

const PHONE = { viewport: PHONE_VIEWPORT, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
const VARIANTS = [
  { directory: 'light', colorScheme: 'light', ...PHONE },
  { directory: 'dark', colorScheme: 'dark', ...PHONE },
  { directory: 'small', colorScheme: 'light', ...SMALL_PHONE },
];

/** Waits for `expectedText`, then saves what the page shows in each variant. */
export async function captureState({ page, findText }, name, expectedText) {
  await findText(expectedText).waitFor();
  const session = await page.context().newCDPSession(page);
  for (const { directory, colorScheme, viewport, insets } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
    await page.evaluate(waitUntilPainted);
    await findText(expectedText).scrollIntoViewIfNeeded();
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${directory}/${name}.png` });
  }
  await page.setViewportSize(PHONE_VIEWPORT);
}

// Runs in the page. The safe-area library learns of new insets at the end of a CSS transition.
async function waitUntilPainted() {
  const waitForFrame = () => new Promise(requestAnimationFrame);
  // React renders in tasks of its own, which have all run once the page is idle.
  const waitForIdle = () =>
    new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2000 }));
  await waitForFrame();
  const transitions = document.getAnimations().filter((animation) => animation.transitionProperty);
  await Promise.allSettled(transitions.map(({ finished }) => finished));
  const visibleImages = [...document.images].filter(
    (image) => image.checkVisibility() && image.y < window.innerHeight,
  );
  await Promise.allSettled(visibleImages.map((image) => image.decode()));
  await waitForFrame().then(waitForIdle).then(waitForFrame).then(waitForIdle);
}
