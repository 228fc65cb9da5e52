import type { Result } from '@harvest/domain';
import { useState } from 'react';

export interface Action<Code extends string> {
  isBusy: boolean;
  /** Why the last try was refused. */
  refusal: Code | null;
  /** Resolves to whether the action worked. */
  run: (action: () => Promise<Result<unknown, Code>>) => Promise<boolean>;
  reset: () => void;
}

const AT_REST = { isBusy: false, refusal: null };

/** Follows one of the engine's actions for a screen. A bug in it reaches the error screen. */
export function useAction<Code extends string>(): Action<Code> {
  const [state, setState] = useState<Pick<Action<Code>, 'isBusy' | 'refusal'>>(AT_REST);
  async function run(action: () => Promise<Result<unknown, Code>>): Promise<boolean> {
    setState({ isBusy: true, refusal: null });
    try {
      const result = await action();
      setState({ isBusy: false, refusal: result.ok ? null : result.code });
      return result.ok;
    } catch (error) {
      // React hands only what is thrown while drawing to an error boundary.
      setState(() => {
        throw error;
      });
      return false;
    }
  }
  function reset(): void {
    setState(AT_REST);
  }
  return { ...state, run, reset };
}
