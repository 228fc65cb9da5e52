import { z } from 'zod';

import { PROTOCOL_IDS } from './protocols/index.ts';

const characteristicSchema = z.object({ serviceId: z.string(), id: z.string() });

/** All that pairing has learnt of a scale, as it is remembered. */
export const pairedScaleSchema = z.object({
  deviceId: z.string(),
  name: z.string(),
  protocol: z.enum(PROTOCOL_IDS),
  from: characteristicSchema,
  /** Null for a scale that sends by itself. */
  ask: z
    .object({ to: characteristicSchema, withResponse: z.boolean(), command: z.string() })
    .nullable(),
  /** It sends one value for each weighing. */
  isSingle: z.boolean(),
});

export type PairedScale = z.infer<typeof pairedScaleSchema>;
