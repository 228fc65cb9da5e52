import { z } from 'zod';

import {
  idSchema,
  MAX_ID_LENGTH,
  sentBagSchema,
  sentBinSchema,
  sentMarkSchema,
  textSchema,
} from './wire/model.ts';

/** A phone's bags, for the office to take in when no server will take them from the phone. */
export const bagFileSchema = z.object({
  format: z.literal('field-harvest-bags'),
  version: z.literal(1),
  orgId: idSchema,
  supervisorId: idSchema,
  deviceId: textSchema(MAX_ID_LENGTH),
  savedAt: z.string(),
  checkouts: z.array(
    z.object({
      checkoutId: idSchema,
      instructionId: idSchema,
      receipt: z.string(),
      bags: z.array(sentBagSchema),
      bins: z.array(sentBinSchema),
      marks: z.array(sentMarkSchema),
    }),
  ),
});

export type BagFile = z.infer<typeof bagFileSchema>;
