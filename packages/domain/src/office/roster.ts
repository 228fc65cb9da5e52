import { z } from 'zod';

export const MAX_IMPORT_BYTES = 10_000_000;
export const MAX_IMPORT_ROWS = 20_000;
export const MAX_IMPORT_COLUMNS = 200;

export const ROSTER_FIELDS = [
  'workerNumber',
  'name',
  'firstName',
  'surname',
  'team',
  'tagCode',
  'active',
] as const;
export type RosterField = (typeof ROSTER_FIELDS)[number];

export const columnMappingSchema = z.object({
  headingRow: z
    .int()
    .min(0)
    .max(MAX_IMPORT_ROWS)
    .describe('Counted from 1. With 0 the file has none.'),
  columns: z.array(z.enum(ROSTER_FIELDS).nullable()).max(MAX_IMPORT_COLUMNS),
});

export const rosterFaultSchema = z.object({
  code: z.enum([
    'no_number_column',
    'two_columns',
    'several_sheets',
    'row_count',
    'half_name',
    'extra_cells',
    'no_number',
    'not_a_number',
    'no_name',
    'mangled_number',
    'duplicate_number',
    'duplicate_tag',
    'tag_taken',
    'number_merged',
    'bad_text',
    'bad_active',
  ]),
  /** As the spreadsheet numbers them. */
  rows: z.array(z.int()),
  value: z.string(),
});

export type ColumnMapping = z.infer<typeof columnMappingSchema>;
export type RosterFault = z.infer<typeof rosterFaultSchema>;
