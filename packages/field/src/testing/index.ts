export { createHardware, type Hardware } from './hardware.ts';
export { launchTestPhone, valueOrThrow, type TestPhone } from './phone.ts';
export { STORE_VERSION } from '../store/migrations.ts';
