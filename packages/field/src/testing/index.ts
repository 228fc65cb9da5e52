export { createHardware, type Hardware } from './hardware.ts';
export { launchTestPhone, valueOrThrow, type TestPhone } from './phone.ts';
