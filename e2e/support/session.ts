import { expect, type Page } from '@playwright/test';

import type { useSessionStore } from '@/store/session';

import type { TestUser } from './ApiDriver';

type SessionState = ReturnType<typeof useSessionStore.getState>;

/** Opens a static file of the app's origin, where its storage can be edited while it is stopped. */
async function stopApp(page: Page): Promise<void> {
  await page.goto('/metadata.json');
}

/** Signs in through the form. With `leagueName`, also opens that league from the picker. */
export async function signIn(
  page: Page,
  { email, password }: Pick<TestUser, 'email' | 'password'>,
  leagueName?: string,
): Promise<void> {
  await page.goto('/');
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Accedi', exact: true }).click();
  await expect(page).toHaveURL('/leagues');
  if (leagueName === undefined) return;
  await page.getByRole('button', { name: leagueName }).click();
  await expect(page).not.toHaveURL('/leagues');
}

/** Starts the app at `route` with a stored session, as after a restart. Faster than `signIn`. */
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
