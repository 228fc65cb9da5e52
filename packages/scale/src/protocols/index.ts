import type { Decoder } from '../framing.ts';
import { adam } from './adam.ts';
import { and } from './and.ts';
import { cas22 } from './cas22.ts';
import { ohaus } from './ohaus.ts';
import { plain } from './plain.ts';
import type { Protocol } from './protocol.ts';
import { radwag } from './radwag.ts';
import { sics } from './sics.ts';
import { sigWss } from './sig-wss.ts';
import { stgs } from './stgs.ts';
import { toledoContinuous } from './toledo-continuous.ts';
import { xk3190A12Xor } from './xk3190-a12-xor.ts';
import { xk3190A12 } from './xk3190-a12.ts';
import { xk3190A9 } from './xk3190-a9.ts';
import { xk3190Reversed } from './xk3190-reversed.ts';

/** Where several read a scale equally well the earlier wins, so `plain` claims least and comes first. */
export const PROTOCOL_IDS = [
  'stgs',
  'plain',
  'cas22',
  'and',
  'sics',
  'toledo-continuous',
  'ohaus',
  'adam',
  'radwag',
  'xk3190-a12',
  'xk3190-a12-xor',
  'xk3190-a9',
  'xk3190-reversed',
  'sig-wss',
] as const;

export type ProtocolId = (typeof PROTOCOL_IDS)[number];

export const PROTOCOLS: Record<ProtocolId, Protocol> = {
  stgs,
  plain,
  cas22,
  and,
  sics,
  'toledo-continuous': toledoContinuous,
  ohaus,
  adam,
  radwag,
  'xk3190-a12': xk3190A12,
  'xk3190-a12-xor': xk3190A12Xor,
  'xk3190-a9': xk3190A9,
  'xk3190-reversed': xk3190Reversed,
  'sig-wss': sigWss,
};

/** A decoder for one connection. Unless told otherwise, it takes the first frame for a tail. */
export function createDecoder(protocol: ProtocolId, startsWhole = false): Decoder {
  return PROTOCOLS[protocol].decoder(startsWhole);
}
