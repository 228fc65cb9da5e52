/** Runs a task once every task given before it has ended. */
export type InTurn = <Value>(task: () => Promise<Value>) => Promise<Value>;

/** A queue of its own. A task that fails does not hold up the next. */
export function createTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
