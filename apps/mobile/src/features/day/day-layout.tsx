import { useLingui } from '@lingui/react/macro';
import { Redirect, router, Slot, useSegments } from 'expo-router';
import type { ReactNode } from 'react';

import { DayContext, useSnapshot, useWorkspace } from '@/engine/hooks.ts';
import { ArrowLeftIcon } from '@/ui/icons.ts';
import { Frame } from '@/ui/page.tsx';
import { Column } from '@/ui/stack.tsx';
import { IconTap } from '@/ui/tap.tsx';

import { instructionTitle } from '../instructions/instruction-facts.tsx';
import { Header } from '../shell/header.tsx';
import { useFormat } from '../wording/use-format.ts';
import { TabBar } from './tab-bar.tsx';

function showInstructions(): void {
  router.dismissTo('/instructions');
}

/** The active instruction's screens. Only the one in view is drawn, so a save redraws no other. */
export function DayLayout(): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { instructions, today } = useWorkspace();
  const day = useSnapshot(instructions.active);
  const isToday = useSnapshot(today) === day?.instruction.date;
  const screen = useSegments().at(-1);
  if (day === null) return <Redirect href="/instructions" />;
  const date = format.date(day.instruction.date);
  return (
    <DayContext value={day}>
      <Frame>
        <Header
          title={instructionTitle(day.instruction)}
          subtitle={isToday ? date : t`${date}, not today`}
          lead={<IconTap icon={ArrowLeftIcon} label={t`Instructions`} onPress={showInstructions} />}
          isJoined={screen === 'record'}
        />
        <Column fill gap="none">
          <Slot />
        </Column>
        <TabBar current={`/${screen ?? ''}`} />
      </Frame>
    </DayContext>
  );
}
