export { expect } from '@playwright/test';

export { copyToClipboard, tapButtons } from './actions';
export { parseResponse } from './apiClient';
export { type ApiDriver, generateEmail, type TestUser } from './ApiDriver';
export { addMatchOfNewTeams, CHAT_MESSAGE } from './editor';
export { test } from './fixtures';
export { buildMatches, type LeagueDriver } from './LeagueDriver';
export { createLeague } from './leagues';
export { captureResizedScreen, captureScreen, captureStates } from './screenshots';
export { openApp, waitUntilCached } from './session';
