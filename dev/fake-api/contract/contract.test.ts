import { defineAccountTests } from './accounts';
import { type Backend, startFakeBackend, startRealBackend } from './backends';
import { defineCouponTests } from './coupons';
import { defineLeagueTests } from './leagues';

// The same tests run against both implementations, so the fake cannot drift from the server.
describe.each([
  ['the in-memory API', startFakeBackend],
  ['the real server', startRealBackend],
])('%s', (_, startBackend) => {
  let backend: Backend;

  beforeAll(async () => {
    backend = await startBackend();
  });
  afterAll(() => backend.stop());

  describe('accounts', () => defineAccountTests(() => backend));
  describe('leagues', () => defineLeagueTests(() => backend));
  describe('coupons', () => defineCouponTests(() => backend));
});
