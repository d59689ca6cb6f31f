export * from '../../../dev/fake-api';
export { pickSigns, renderCouponTab, submitSigns } from './couponActions';
export { listMatchLabels, renderEditor, setDeadline } from './editorActions';
export { createFakeDevice, type FakeDevice } from './fakeDevice';
export { fillFields, pressButton, pressRadio, submitCredentials } from './formActions';
export { goOffline, goOnline, setAppState, skipTime, waitForPersistedCache } from './phone';
export { renderApp, type RenderedApp } from './renderApp';
