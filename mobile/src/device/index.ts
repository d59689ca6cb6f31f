export { DeviceContext, nativeDevice, useDevice } from './DeviceContext';
export type * from './types';
