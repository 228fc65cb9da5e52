// `npm run simulate -- FIRST LAST` plays those seeds. With one seed, it prints all that happened.
import { FAULTS, simulate } from './day.ts';
import { startSimulatedServer } from './farm.ts';

/** So many seeds meet every kind of fault, unless one can no longer happen. */
const ENOUGH_SEEDS = 100;
const [first = 1, last = first] = process.argv.slice(2).map(Number);
const server = await startSimulatedServer();
const unfired = new Set(FAULTS);
let [bags, failures] = [0, 0];
for (let seed = first; seed <= last; seed += 1) {
  const day = await simulate(server, seed);
  if (first === last) console.log(day.trace.join('\n'));
  for (const complaint of day.complaints.slice(0, 3)) console.log(complaint);
  for (const fault of day.fired) unfired.delete(fault);
  bags += day.bags;
  failures += Number(day.complaints.length > 0);
}
await server.server.close();
console.log(`Seeds ${first} to ${last}: ${bags} bags, ${failures} failed.`);
if (unfired.size > 0) console.log(`Never fired: ${[...unfired].join('; ')}.`);
process.exitCode = Number(failures > 0 || (last - first >= ENOUGH_SEEDS - 1 && unfired.size > 0));
