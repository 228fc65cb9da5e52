import { z } from 'zod';

import { namedSchema } from './model.ts';

export const payFiguresSchema = z.object({
  hours: z.number().describe('Minutes ÷ 60, unrounded.'),
  overtimeHours: z.number().describe('Of `hours`, those above nine on a day other than Sunday.'),
  sundayHours: z.number().describe('Of `hours`, those on a Sunday.'),
  kg: z.number(),
  earnedCents: z.int().describe('Piece pay and hourly pay, without the bonus.'),
  bonusCents: z.int(),
  topUpCents: z.int(),
  totalCents: z.int(),
});

const payDaySchema = namedSchema.extend({ date: z.string(), ...payFiguresSchema.shape });

const payMatterSchema = z.object({
  kind: z.enum([
    'no_minimum_wage',
    'low_minimum_wage',
    'no_rate',
    'no_hours',
    'no_roll_call',
    'no_time',
    'absent_with_bags',
    'moved_by_bag',
    'bags_outside_hours',
    'after_paper',
    'not_closed',
    'not_handed_in',
    'unverified',
    'held_bags',
    'held_marks',
    'disputed_marks',
    'spare_tag',
    'restore',
  ]),
  blocksClosing: z.boolean(),
  date: z.string().nullable(),
  instructionId: z.string().nullable(),
  blockName: z.string().nullable(),
  name: z.string().nullable().describe('Of a supervisor, or of a spare tag.'),
  count: z.int().nullable().describe('Of bags, or of workers.'),
});

export const paySchema = z.object({
  days: z.array(payDaySchema).describe('As they were closed, where they have been.'),
  adjustments: z.array(payDaySchema).describe('What has changed on earlier days that are closed.'),
  outstanding: z.array(payMatterSchema),
});

export type PayFigures = z.infer<typeof payFiguresSchema>;
export type PayMatter = z.infer<typeof payMatterSchema>;
export type PayDay = z.infer<typeof payDaySchema>;
