import { CompiledQuery, type Compilable } from 'kysely';

import type { Context } from '../context.ts';

type OfRow<Result> = (context: Context, orgId: string, id: string) => Result;

/**
 * For a query that most requests make: it is built only once, since Kysely takes longer to build it than
 * the database takes to answer. Its only parameters are the organisation and the id, in that order.
 */
export function rowFinder<Row>(build: OfRow<Compilable<Row>>): OfRow<Promise<Row | undefined>> {
  const built: Partial<Record<Context['dialect'], string>> = {};
  return async (context, orgId, id) => {
    const text = (built[context.dialect] ??= build(context, orgId, id).compile().sql);
    return (await context.db.executeQuery<Row>(CompiledQuery.raw(text, [orgId, id]))).rows[0];
  };
}
