export { expect } from '@playwright/test';

export { parseResponse } from './apiClient';
export { type ApiDriver, generateEmail, type TestUser } from './ApiDriver';
export { test } from './fixtures';
export type { LeagueDriver } from './LeagueDriver';
export { createLeague } from './leagues';
export { captureResizedScreen, captureScreen, captureStates } from './screenshots';
export { openApp, signIn, waitUntilCached } from './session';
