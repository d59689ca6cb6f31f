import path from 'node:path';
import { expect, type Page, type Route, type ViewportSize } from '@playwright/test';

import type { ErrorResponse } from '@/api/types';
import { parseHexColor } from '@/theme/color';
import { type ColorScheme, themeColors } from '@/theme/tokens';

import { BUILD_DIRECTORY } from '../../dev/scripts/environment';
import { restartWithoutCache } from './session';

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'screenshots');
const NARROW_VIEWPORT = { width: 320, height: 568 };
const WIDE_VIEWPORT = { width: 430, height: 932 };
const LARGE_TEXT_VIEWPORT = { width: 360, height: 780 };
const LARGE_FONT_SCALE = 1.3;
const BUSY_SELECTOR = '[aria-busy="true"]:visible';

type RequestState = 'loading' | 'error' | 'no-access' | 'offline-empty';

async function failRequest(
  route: Route,
  status: number,
  code: ErrorResponse['code'],
): Promise<void> {
  const json: ErrorResponse = { code, detail: 'Injected for a screenshot', field: null };
  // The app takes a response without the server's X-Server-Time header for a captive portal's.
  const headers = (await route.fetch()).headers();
  await route.fulfill({ status, json, headers });
}

const REQUEST_HANDLERS: Record<RequestState, (route: Route) => unknown> = {
  // The request stays pending.
  loading: () => undefined,
  error: (route) => failRequest(route, 500, 'internal_error'),
  'no-access': (route) => failRequest(route, 403, 'not_a_member'),
  'offline-empty': (route) => route.abort('internetdisconnected'),
};

async function waitForRender(page: Page): Promise<void> {
  await page.evaluate(async () => {
    // The first frame delivers layout events, and the second shows React's update.
    await new Promise(requestAnimationFrame);
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }));
    await document.fonts.ready;
    await new Promise(requestAnimationFrame);
  });
}

async function waitUntilLoaded(page: Page): Promise<void> {
  await expect(page.locator('#root')).toContainText(/\S/);
  await expect(page.locator(BUSY_SELECTOR)).toHaveCount(0);
}

/** Retries, because Chromium drops the change event if the app renders before it is delivered. */
async function switchColorScheme(page: Page, colorScheme: ColorScheme): Promise<void> {
  const expectedColor = `rgb(${parseHexColor(themeColors[colorScheme].background).join(', ')})`;
  await expect(async () => {
    await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('body')).toHaveCSS('background-color', expectedColor, {
      timeout: 1500,
    });
  }).toPass({ timeout: 15_000 });
}

async function captureBothSchemes(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await switchColorScheme(page, colorScheme);
    await waitForRender(page);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}-${colorScheme}.png`) });
  }
}

async function runInViewport(
  page: Page,
  viewport: ViewportSize,
  action: () => Promise<void>,
): Promise<void> {
  const originalViewport = page.viewportSize();
  await page.setViewportSize(viewport);
  await action();
  if (originalViewport) await page.setViewportSize(originalViewport);
}

async function captureLargeText(page: Page, name: string): Promise<void> {
  await runInViewport(page, LARGE_TEXT_VIEWPORT, async () => {
    await page.evaluate((fontScale) => window.setFontScale(fontScale), LARGE_FONT_SCALE);
    await waitForRender(page);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}-large-text.png`) });
    await page.evaluate(() => window.setFontScale(1));
  });
}

/** Writes `name` to build/screenshots in light, in dark and with large text, once it has loaded. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await waitUntilLoaded(page);
  await captureBothSchemes(page, name);
  await captureLargeText(page, name);
}

/** Captures the screen in another viewport: 320 pt wide by default, or a tall one for a long page. */
export async function captureResizedScreen(
  page: Page,
  name: string,
  viewport = NARROW_VIEWPORT,
): Promise<void> {
  await waitUntilLoaded(page);
  await runInViewport(page, viewport, () => captureBothSchemes(page, name));
}

async function captureOfflineScreen(page: Page, name: string): Promise<void> {
  // A response that arrives later would mark the app as online again.
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline/).filter({ visible: true })).not.toHaveCount(0);
  await captureScreen(page, name);
  await page.context().setOffline(false);
}

async function captureRequestState(
  page: Page,
  name: string,
  apiPath: string,
  state: RequestState,
): Promise<void> {
  const apiUrl = await page.evaluate(() => window.testApiUrl);
  // While offline the app probes /health, and an answer would make it load again.
  const matchesUrl = (url: URL): boolean =>
    [apiPath, '/health'].some((prefix) => url.href.startsWith(`${apiUrl}${prefix}`));
  await page.route(matchesUrl, REQUEST_HANDLERS[state]);
  const interceptedRequest = page.waitForRequest((request) => matchesUrl(new URL(request.url())));
  await Promise.all([interceptedRequest, restartWithoutCache(page)]);
  if (state === 'loading') {
    await expect(page.locator(BUSY_SELECTOR)).not.toHaveCount(0);
  } else {
    await page.waitForLoadState('networkidle');
    await waitUntilLoaded(page);
  }
  await captureBothSchemes(page, `${name}-${state}`);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
}

/**
 * Captures the open screen as it is, 320 and 430 pt wide, offline, and in each of `requestStates`,
 * which are forced on the requests whose path starts with `apiPath`. Leaves the page in the last
 * state.
 */
export async function captureStates(
  page: Page,
  name: string,
  apiPath: string,
  requestStates: RequestState[] = ['loading', 'error', 'no-access', 'offline-empty'],
): Promise<void> {
  await captureScreen(page, name);
  await captureResizedScreen(page, `${name}-320`);
  await captureResizedScreen(page, `${name}-430`, WIDE_VIEWPORT);
  await captureOfflineScreen(page, `${name}-offline`);
  for (const state of requestStates) await captureRequestState(page, name, apiPath, state);
}
