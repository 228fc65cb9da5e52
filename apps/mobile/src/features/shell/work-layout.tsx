import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useAccount, useSnapshot, useWorkspace, WorkspaceContext } from '@/engine/hooks.ts';

import { Screens } from './root-layout.tsx';

/** The screens of a signed-in user. Anybody else is sent to sign in. */
export function WorkLayout(): ReactNode {
  const state = useSnapshot(useAccount().state);
  if (state.stage !== 'open') return <Redirect href="/sign-in" />;
  return (
    <WorkspaceContext value={state.workspace}>
      <Screens />
    </WorkspaceContext>
  );
}

/** Goes back to the scale if today's instruction is under way, and otherwise to the list. */
export function StartScreen(): ReactNode {
  const { instructions, today } = useWorkspace();
  const day = useSnapshot(instructions.active);
  const isToday = useSnapshot(today) === day?.instruction.date;
  return <Redirect href={isToday && day.isRecording ? '/record' : '/instructions'} />;
}

/** Any address that is no screen leads to the start. */
export function NotFoundScreen(): ReactNode {
  return <Redirect href="/" />;
}
