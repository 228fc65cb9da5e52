import {
  accept,
  bagWeightFault,
  netWeight,
  parseTypedKg,
  refuse,
  type Result,
} from '@harvest/domain';

import type { Weighed } from './weighing.ts';

export type ManualWeightFault = 'not_a_number' | 'too_light' | 'too_heavy';

/** Reads a typed weight. It is what a display showed, so the container comes off it too. */
export function judgeTypedWeight(
  text: string,
  containerGrams: number,
): Result<Weighed, ManualWeightFault> {
  const typed = parseTypedKg(text);
  if (!typed.ok) return typed;
  const net = netWeight(typed.value, false, containerGrams);
  const fault = bagWeightFault(net.netGrams);
  if (fault !== null) return refuse(fault);
  return accept({ ...net, state: 'ready', source: 'manual', scaleName: null, weighing: null });
}
