import { expect, type Page } from '@playwright/test';

import type { useSessionStore } from '@/store/session';

import type { TestUser } from './ApiDriver';

type SessionState = ReturnType<typeof useSessionStore.getState>;

/** Opens a static file of the app's origin, where its storage can be edited while it is stopped. */
async function stopApp(page: Page): Promise<void> {
  await page.goto('/metadata.json');
}

/** Starts the app at `route` with a stored session, as after a restart. */
export async function openApp(
  page: Page,
  user: TestUser,
  league: { id: string } | null,
  route = '/',
): Promise<void> {
  const state: SessionState = {
    session: { token: user.token, userId: user.id },
    selectedLeagueId: league?.id ?? null,
  };
  await stopApp(page);
  await page.evaluate(
    (value) => localStorage.setItem('session', value),
    JSON.stringify({ state, version: 0 }),
  );
  await page.goto(route);
}

/** Restarts the app at its current route with an empty query cache. */
export async function restartWithoutCache(page: Page): Promise<void> {
  const url = page.url();
  await stopApp(page);
  await page.evaluate(() => localStorage.removeItem('query-cache'));
  await page.goto(url);
}

/** The app saves its query cache at most once a second, so a restart may have to wait for it. */
export async function waitUntilCached(page: Page, text: string): Promise<void> {
  await expect.poll(() => page.evaluate(() => localStorage.getItem('query-cache'))).toContain(text);
}
