import { bagWeightFault, netWeight, type NetWeight } from '@harvest/domain';
import type { LiveWeight, ScaleStatus } from '@harvest/scale';

/** Why there is no number to show. */
type NoWeight =
  | 'no_scale'
  | 'disconnected'
  | 'no_reading'
  | 'waiting'
  | 'overload'
  | 'underload'
  | 'count'
  | 'damaged'
  | 'error';

export interface Weighed extends NetWeight {
  state: 'empty' | 'negative' | 'moving' | 'too_heavy' | 'ready';
  source: 'scale' | 'manual';
  scaleName: string | null;
  /** Numbers the values of a scale that sends one for each weighing. Null for any other. */
  weighing: number | null;
}

/** What is on the scale, as far as a bag is concerned. Only `ready` can be saved. */
export type Weighing = { state: NoWeight } | Weighed;

/** Judges the scale's reading, with the instruction's container taken off a gross one. */
export function judgeReading(
  status: ScaleStatus,
  live: LiveWeight,
  containerGrams: number,
): Weighing {
  if (status.state === 'unpaired') return { state: 'no_scale' };
  if (status.state === 'disconnected') return { state: 'disconnected' };
  if (status.state === 'connecting' || live.kind === 'none') return { state: 'no_reading' };
  if (live.kind !== 'weight') return { state: live.kind };
  const net = netWeight(live.grams, live.net === true, containerGrams);
  const weighed = (state: Weighed['state']): Weighed => ({
    ...net,
    state,
    source: 'scale',
    scaleName: status.scale.name,
    weighing: live.weighing,
  });
  const fault = bagWeightFault(net.netGrams);
  // A scale that takes off its own tare reads below zero whenever it is empty.
  if (fault === 'too_light') return weighed(live.grams < 0 && !live.net ? 'negative' : 'empty');
  if (!live.stable) return weighed('moving');
  return weighed(fault ?? 'ready');
}

/** Whether the reading shows that whatever was on the scale has been taken off. */
export function isUnloaded({ state }: Weighing): boolean {
  return state === 'empty' || state === 'negative' || state === 'underload';
}
