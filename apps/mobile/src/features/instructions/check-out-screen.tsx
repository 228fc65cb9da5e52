import type { OpenRefusal } from '@harvest/field';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useSnapshot, useWorkspace } from '@/engine/hooks.ts';
import { useAction } from '@/engine/use-action.ts';
import { Button } from '@/ui/button.tsx';
import { CloudOffIcon, DownloadIcon } from '@/ui/icons.ts';
import { Notice } from '@/ui/notice.tsx';
import { Actions, Body, Frame } from '@/ui/page.tsx';
import { Text } from '@/ui/text.tsx';

import { Header } from '../shell/header.tsx';
import { FAILURES, useWords } from '../wording/failures.ts';
import { InstructionFacts } from './instruction-facts.tsx';

const REFUSALS = { ...FAILURES, no_connection: msg`Connect to check out` };

/** Confirms an instruction, and brings it onto the phone. */
export function CheckOutScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { list, instructions } = useWorkspace();
  const { today, failure } = useSnapshot(list.view);
  const { run, isBusy, refusal } = useAction<OpenRefusal>();
  const problem = refusal ?? (failure === 'no_connection' && !isBusy ? failure : null);
  const problemText = useWords(REFUSALS, problem);
  const instruction = list.find(id);
  if (instruction === undefined) return <Redirect href="/instructions" />;

  async function checkOut(): Promise<void> {
    if (await run(() => instructions.checkOut(id))) router.replace('/record');
  }

  return (
    <Frame>
      <Header title={t`Check-out`} />
      <Body>
        <Notice
          tone="waiting"
          text={instruction.date === today ? null : t`This instruction is not for today.`}
        />
        <InstructionFacts instruction={instruction} />
        <Text
          muted
        >{t`The workers, teams and bins are saved on this phone, so that you can record with no signal.`}</Text>
      </Body>
      <Actions>
        <Notice
          tone="bad"
          icon={problem === 'no_connection' ? CloudOffIcon : undefined}
          text={problemText}
        />
        <Button main icon={DownloadIcon} label={t`Check out`} busy={isBusy} onPress={checkOut} />
      </Actions>
    </Frame>
  );
}
