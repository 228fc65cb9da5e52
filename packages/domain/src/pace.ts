import { farmMomentMs } from './farm-time.ts';
import { callRoll, type Mark, type RollCall } from './roll-call.ts';
import { NO_LOAD, type Load } from './tally.ts';
import { gramsFromKg } from './weight.ts';
import type { Instruction, Team, Worker } from './wire/model.ts';
import { sortByWorkerNumber } from './worker-code.ts';

/** What pace is measured against. It changes only with the instruction and its roll call, so callers keep it. */
export interface DayPlan {
  targetGrams: number;
  startMs: number;
  endMs: number;
  /** In order of worker number, which is what settles a tie. */
  roster: readonly Worker[];
  teams: readonly Team[];
  /** The spare tags that have been merged into a worker, by that worker's id. */
  aliases: ReadonlyMap<string, string[]>;
  roll: RollCall;
}

export interface Standing extends Load {
  worker: Worker;
  rank: number;
}

export interface WorkerPace extends Standing {
  /** 1 is exactly on target. Null until the workday starts. */
  pace: number | null;
}

export interface TeamPace {
  /** Null gathers those who brought a bag without being in one of the instruction's teams. */
  team: Team | null;
  grams: number;
  pace: number | null;
  workers: WorkerPace[];
}

export interface Pace {
  targetGrams: number;
  expectedGrams: number;
  teams: TeamPace[];
}

/** Prepares an instruction for `rankPace` and `summarise`. */
export function planDay(details: {
  instruction: Instruction;
  roster: readonly Worker[];
  teams: readonly Team[];
  /** The counted ones. */
  marks?: Mark[];
}): DayPlan {
  const { date, workdayStart, workdayEnd, timeZone, targetKgPerWorker } = details.instruction;
  const aliases = new Map<string, string[]>();
  for (const { id, mergedInto } of details.roster) {
    if (mergedInto !== undefined) aliases.set(mergedInto, [...(aliases.get(mergedInto) ?? []), id]);
  }
  const owners = new Map(details.roster.map(({ id, mergedInto }) => [id, mergedInto]));
  return {
    aliases,
    roll: callRoll(details.marks ?? [], (id) => owners.get(id) ?? id),
    targetGrams: gramsFromKg(targetKgPerWorker),
    startMs: farmMomentMs(date, workdayStart, timeZone),
    endMs: farmMomentMs(date, workdayEnd, timeZone),
    roster: sortByWorkerNumber(details.roster.filter((worker) => worker.mergedInto === undefined)),
    teams: details.teams,
  };
}

/** A worker's counted bags, with those of any spare tag that turned out to be theirs. */
export function loadOf(plan: DayPlan, byWorker: ReadonlyMap<string, Load>, workerId: string): Load {
  let load = byWorker.get(workerId) ?? NO_LOAD;
  for (const alias of plan.aliases.get(workerId) ?? []) {
    const { bags, grams } = byWorker.get(alias) ?? NO_LOAD;
    load = { bags: load.bags + bags, grams: load.grams + grams };
  }
  return load;
}

/** Whether the worker is one of the instruction's teams, and so is expected to pick. */
export function isInTeam(worker: Pick<Worker, 'active' | 'teamId'>): boolean {
  return worker.active && worker.teamId !== null;
}

/** Whether the roll call has the worker absent. A bag of theirs overrules it. */
export function isMarkedAbsent(plan: DayPlan, workerId: string): boolean {
  return plan.roll.byWorker.get(workerId)?.present === false;
}

/** Ranks the teams' active workers who are not absent, and anyone else who has a bag, heaviest first. */
export function rankWorkers(plan: DayPlan, byWorker: ReadonlyMap<string, Load>): Standing[] {
  const standings: Standing[] = [];
  for (const worker of plan.roster) {
    const { bags, grams } = loadOf(plan, byWorker, worker.id);
    const isExpected = isInTeam(worker) && !isMarkedAbsent(plan, worker.id);
    if (isExpected || bags > 0) standings.push({ worker, bags, grams, rank: 0 });
  }
  standings.sort((a, b) => b.grams - a.grams);
  standings.forEach((standing, index) => (standing.rank = index + 1));
  return standings;
}

function elapsedFraction({ startMs, endMs }: DayPlan, nowMs: number): number {
  if (nowMs >= endMs) return 1;
  return nowMs <= startMs ? 0 : (nowMs - startMs) / (endMs - startMs);
}

/** One ranking of everybody against the target so far, grouped by team, fastest team first. */
export function rankPace(plan: DayPlan, byWorker: ReadonlyMap<string, Load>, nowMs: number): Pace {
  const expectedGrams = plan.targetGrams * elapsedFraction(plan, nowMs);
  const paceOf = (grams: number): number | null =>
    expectedGrams > 0 ? grams / expectedGrams : null;
  const emptyTeam = (team: Team | null): TeamPace => ({ team, grams: 0, pace: null, workers: [] });
  const byTeam = new Map<string | null, TeamPace>(
    plan.teams.map((team) => [team.id, emptyTeam(team)]),
  );
  const others = emptyTeam(null);
  for (const { worker, rank, bags, grams } of rankWorkers(plan, byWorker)) {
    const team = byTeam.get(worker.teamId) ?? others;
    team.grams += grams;
    team.workers.push({ worker, rank, bags, grams, pace: paceOf(grams) });
  }
  const hasWorkers = (team: TeamPace): boolean => team.workers.length > 0;
  const meanGrams = (team: TeamPace): number => team.grams / team.workers.length;
  const teams = [...byTeam.values()].filter(hasWorkers).sort((a, b) => meanGrams(b) - meanGrams(a));
  if (hasWorkers(others)) teams.push(others);
  for (const team of teams) team.pace = paceOf(meanGrams(team));
  return { targetGrams: plan.targetGrams, expectedGrams, teams };
}

/** Pace as a whole percentage, rounded down so that 100 means that the target is met. */
export function pacePercent(pace: number): number {
  // 0.29 * 100 is 28.999…
  return Math.floor(pace * 100 + 1e-9);
}

const FAR_BEHIND_PERCENT = 80;

/** How a pace is judged on every screen that colours it. */
export function paceBand(pace: number): 'on_target' | 'behind' | 'far_behind' {
  const percent = pacePercent(pace);
  if (percent >= 100) return 'on_target';
  return percent >= FAR_BEHIND_PERCENT ? 'behind' : 'far_behind';
}
