export * from './factories';
export { FakeApi } from './FakeApi';
export { createSession } from './resources/accounts';
export type { FakePlayer } from './state';
