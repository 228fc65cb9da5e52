export { SCALE_SERVICE_IDS } from './carriers.ts';
export type { ScaleStatus } from './connection.ts';
export type { LiveWeight } from './live-weight.ts';
export { pairedScaleSchema, type PairedScale } from './paired-scale.ts';
export { createDecoder, PROTOCOL_IDS, type ProtocolId } from './protocols/index.ts';
export type { Reading } from './reading.ts';
export { createScale, type Pairing, type Scale } from './scale.ts';
export {
  createSimulatedScale,
  withSimulatedScale,
  type SimulatedScale,
} from './simulated-scale.ts';
export type { Timers } from './timers.ts';
export * from './transport.ts';
