import { farmDate, routes } from '@harvest/domain';

import type { Context } from '../context.ts';
import type { PhoneApi } from '../http/phone-api.ts';
import { getInstruction, instructionsOn, presentInstruction, readCheckouts } from './reading.ts';
import { readDay, readDetails, summariseDay } from './reading.ts';

/** Reading instructions, which needs no check-out. */
export function serveInstructions(api: PhoneApi, context: Context): void {
  api.serve(routes.listInstructions, async ({ query }, caller) => {
    const date = query.date ?? farmDate(context.nowMs(), caller.organisation.timeZone);
    const rows = await instructionsOn(context, caller.orgId, date);
    const instructions = rows.map(async (row) =>
      presentInstruction(caller, row, await readCheckouts(context, row)),
    );
    return { date, instructions: await Promise.all(instructions) };
  });

  api.serve(routes.getInstruction, async ({ params }, caller) =>
    readDetails(context, caller, await getInstruction(context, caller, params.id)),
  );

  api.serve(routes.getSummary, async ({ params }, caller) =>
    summariseDay(await readDay(context, caller, await getInstruction(context, caller, params.id))),
  );
}
