export * from '../../../dev/fake-api';
export { pickSigns, submitSigns } from './couponActions';
export { createFakeDevice, type FakeDevice } from './fakeDevice';
export { goOffline, goOnline, setAppState, skipTime, waitForPersistedCache } from './phone';
export { renderApp, type RenderedApp } from './renderApp';
