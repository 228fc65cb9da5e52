import { setImmediate } from 'node:timers/promises';

/** Bounds how long others wait for whatever the transaction has locked. */
const MAX_GROUP = 8;
/** A connection that has gone dead must hold up no group but its own. */
const PATIENCE_MS = 5000;

/** Stores all of the jobs in one transaction or none, and gives their answers in order. */
type Commit<Job, Answer> = (jobs: [Job, ...Job[]]) => Promise<Answer[]>;

interface Waiter<Job, Answer> {
  job: Job;
  resolve: (answer: Answer) => void;
  reject: (error: unknown) => void;
}

/**
 * Lets the jobs that wait under one key share a transaction, and so one connection and one sync to disk.
 * Each is answered after the commit. When a group fails, its jobs are tried singly, so that only the
 * one at fault is refused.
 */
export function groupCommits<Job, Answer>(
  commit: Commit<Job, Answer>,
): (key: string, job: Job) => Promise<Answer> {
  const queues = new Map<string, Waiter<Job, Answer>[]>();

  async function settle(group: Waiter<Job, Answer>[]): Promise<void> {
    const [first, ...others] = group;
    if (first === undefined) return;
    try {
      const answers = await commit([first.job, ...others.map(({ job }) => job)]);
      answers.forEach((answer, place) => group[place]?.resolve(answer));
    } catch (error) {
      if (others.length === 0) first.reject(error);
      else await Promise.all(group.map((waiter) => settle([waiter])));
    }
  }

  async function drain(key: string, queue: Waiter<Job, Answer>[]): Promise<void> {
    queues.set(key, queue);
    while (queue.length > 0) {
      // SQLite never waits, so without this no request that has arrived could join.
      await setImmediate();
      await new Promise((moveOn) => {
        const timer = setTimeout(moveOn, PATIENCE_MS);
        void settle(queue.splice(0, MAX_GROUP))
          .then(() => clearTimeout(timer))
          .then(moveOn);
      });
    }
    queues.delete(key);
  }

  return (key, job) =>
    new Promise((resolve, reject) => {
      const queue = queues.get(key);
      if (queue === undefined) void drain(key, [{ job, resolve, reject }]);
      else queue.push({ job, resolve, reject });
    });
}
