import { PASSWORD } from './farm.ts';
import { createHandset, KILLED } from './handset.ts';

const WORKERS = 12;

export const SUPERVISOR_FAULTS = [
  'undo at 9.9 s',
  'undo at 10.1 s',
  'double tap on Save',
  'double void',
  'bag moved',
  'roll call',
];

/** Does only what the screens offer, and tells the oracle what they answered. */
export function createSupervisor(world, { name, email, org }) {
  const { stage, farm, oracle } = world;
  const { dice } = stage;
  const handset = createHandset(world, name);
  const { attempt } = handset;
  const instructionId = farm.instructionIds[org];
  const holding = () => handset.app?.instructions.active.value?.holding;
  let hasCheckedOut = false;

  /** Gets past whatever stands before the instruction. True once there is nothing. */
  async function getIn() {
    if (handset.account === undefined) await handset.launch();
    const { account } = handset;
    if (account === undefined) return false;
    if (account.state.value.stage === 'store_problem') await attempt(account.reopenStore);
    else if (handset.app === undefined || handset.app.isSessionExpired.value)
      await attempt(() => account.signIn({ email, password: PASSWORD }));
    if (handset.app !== undefined && holding() === undefined) {
      const { checkOut, open } = handset.app.instructions;
      await attempt(() => (hasCheckedOut ? open : checkOut)(instructionId));
    }
    hasCheckedOut ||= holding() !== undefined;
    return holding() !== undefined;
  }

  async function undoLater(bag, bagId, { recording }) {
    const delayMs = dice.pick([2000, 9900, 10_100]);
    await stage.sleep(delayMs);
    if (handset.app?.recording !== recording || bag.gone !== 'no') return;
    if (delayMs > 2000) stage.fire(`undo at ${delayMs / 1000} s`, name);
    bag.gone = 'maybe';
    const outcome = await attempt(() => recording.undo(bagId));
    if (outcome === KILLED) return;
    stage.check(!outcome.ok || delayMs < 10_000, `${name} could undo after 10 s.`);
    if (outcome.ok) oracle.undone(bag);
    else bag.gone = 'no';
    stage.note(`${name} undo ${bag.grams} ${outcome.code ?? 'ok'}`);
  }

  async function save({ recording }) {
    const isDouble = dice.chance(0.1);
    if (isDouble) stage.fire('double tap on Save', name);
    const [first] = await Promise.all([recording.save(), isDouble && recording.save()]);
    return first === 'asking' ? recording.confirm() : first;
  }

  async function record(app) {
    if (app.bins.current.value === null) return attempt(() => app.bins.change());
    const bag = oracle.newBag(name, org, 1 + dice.below(WORKERS));
    app.recording.clear();
    app.recording.enterNumber(String(bag.workers[0]));
    app.recording.enterWeight((bag.grams / 1000).toFixed(2));
    const outcome = await attempt(() => save(app));
    stage.note(`${name} save ${bag.grams} ${String(outcome)}`);
    if (outcome !== KILLED) bag.saved = outcome === 'saved' ? 'yes' : 'no';
    if (outcome === 'saved' && dice.chance(0.15))
      void undoLater(bag, app.recording.undoable.value[0].bagId, app);
  }

  async function correct({ ownBags, instructions }) {
    // Mostly a recent one, so that a bag is often corrected more than once.
    const view = dice.pick(ownBags.all.value.filter((each) => each.canCorrect).slice(0, 4));
    if (view === undefined) return;
    const bag = oracle.bags.get(view.bag.weightGrams);
    if (dice.chance(0.5)) {
      stage.fire('double void', name);
      const before = bag.gone;
      bag.gone = 'maybe';
      const taps = await attempt(() => Promise.all([1, 2].map(() => ownBags.voidBag(view.bag.id))));
      if (taps !== KILLED) bag.gone = taps.some(({ ok }) => ok) ? 'yes' : before;
      return stage.note(`${name} void ${bag.grams} ${view.bag.id} ${bag.gone}`);
    }
    const workers = [...instructions.active.value.roster.byId.values()];
    const { id, workerNumber } = dice.pick(workers.filter(({ active }) => active));
    bag.workers.push(Number(workerNumber));
    const outcome = await attempt(() => ownBags.move(view.bag.id, id));
    if (outcome !== KILLED)
      bag.workers = outcome.ok ? bag.workers.slice(-1) : bag.workers.slice(0, -1);
    if (outcome.ok) stage.fire('bag moved', `${name} ${bag.grams} ${view.bag.id}`);
  }

  async function callRoll({ rollCall, instructions }) {
    if (dice.chance(0.2)) return attempt(() => rollCall.markRestPresent());
    const mark = oracle.newMark(name, org, 1 + dice.below(WORKERS / 2));
    const { id } = instructions.active.value.roster.find('number', String(mark.workerNumber));
    const marking = { present: true, startTime: mark.startTime, endTime: null };
    const outcome = await attempt(() => rollCall.mark(id, marking));
    if (outcome !== KILLED) mark.saved = outcome.ok ? 'yes' : 'no';
    if (outcome.ok) stage.fire('roll call', `${name} ${mark.startTime}`);
  }

  async function handIn({ handIn: end, queue, ownBags }) {
    if (queue.hasFailed.value) await attempt(queue.leaveWithOffice);
    const outcome = handset.app && (await attempt(end.confirm));
    stage.note(`${name} hand-in ${outcome?.code ?? String(outcome?.ok)}`);
    if (outcome?.ok !== true) return;
    oracle.checkHandedIn(
      name,
      ownBags.all.value.map(({ bag }) => bag),
      farm.rows,
    );
  }

  function audit() {
    const uploaded = handset.app?.ownBags.all.value.filter((each) => each.syncState === 'uploaded');
    oracle.checkUploaded(
      name,
      (uploaded ?? []).map(({ bag }) => bag),
      farm.rows,
    );
  }

  return {
    name,
    org,
    email,
    handset,
    getIn,
    isOut: () => ['open', 'closed_by_office'].includes(holding()),
    async handIn() {
      if ((await getIn()) && this.isOut()) await handIn(handset.app);
    },
    async work() {
      if (!(await getIn()) || !this.isOut()) return;
      audit();
      if (dice.chance(0.08)) await callRoll(handset.app);
      else await (dice.chance(0.2) ? correct : record)(handset.app);
    },
    checkStore() {
      const storedGrams = handset.stored('bags').map((bag) => bag.weightGrams);
      oracle.checkPhone({ name, org }, storedGrams, farm.rows);
      const storedTimes = handset.stored('marks').map((mark) => mark.startTime);
      oracle.checkMarksKept({ name }, storedTimes);
    },
  };
}
