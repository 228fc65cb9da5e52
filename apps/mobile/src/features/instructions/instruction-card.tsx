import { gramsFromKg, may, type Instruction } from '@harvest/domain';
import type { OpenRefusal } from '@harvest/field';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useSnapshot, useWorkspace } from '@/engine/hooks.ts';
import { useAction } from '@/engine/use-action.ts';
import { Button } from '@/ui/button.tsx';
import { WeightIcon } from '@/ui/icons.ts';
import { Notice } from '@/ui/notice.tsx';
import { Card, Column, Row } from '@/ui/stack.tsx';
import { Text } from '@/ui/text.tsx';

import { FAILURES, useWords } from '../wording/failures.ts';
import { useFormat } from '../wording/use-format.ts';
import { instructionTitle, supervisorNames } from './instruction-facts.tsx';
import { StatusPill } from './status-pill.tsx';

interface Props {
  instruction: Instruction;
  /** It is checked out on this phone. */
  isHeld: boolean;
}

function CardActions({ instruction, isHeld }: Props): ReactNode {
  const { t } = useLingui();
  const { instructions, user } = useWorkspace();
  const { run, isBusy, refusal } = useAction<OpenRefusal>();
  const mayCheckOut =
    may(useSnapshot(user), 'harvest.record') && instruction.status !== 'handed_in';
  const title = instructionTitle(instruction);
  const { id } = instruction;

  async function open(): Promise<void> {
    if (await run(() => instructions.open(id))) router.push(isHeld ? '/record' : '/overview');
  }

  function checkOut(): void {
    router.push({ pathname: '/check-out/[id]', params: { id } });
  }

  return (
    <>
      <Notice slim tone="bad" text={useWords(FAILURES, refusal)} />
      {isHeld ? (
        <Button
          look="solid"
          icon={WeightIcon}
          label={t`Record bags`}
          name={t`Record bags, ${title}`}
          onPress={open}
        />
      ) : (
        <Row>
          <Button fill label={t`View`} name={t`View ${title}`} busy={isBusy} onPress={open} />
          {mayCheckOut && (
            <Button
              fill
              look="solid"
              label={t`Check out`}
              name={t`Check out ${title}`}
              onPress={checkOut}
            />
          )}
        </Row>
      )}
    </>
  );
}

/** One instruction in the list, with what this user can do with it. */
export function InstructionCard({ instruction, isHeld }: Props): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const target = format.roundKg(gramsFromKg(instruction.targetKgPerWorker));
  const stillOut = supervisorNames(instruction, false);
  const handedIn = supervisorNames(instruction, true);
  return (
    <Card gap="m">
      <Column gap="xs">
        <Row>
          <Text role="heading" variant="title" fill>
            {instruction.blockName}
          </Text>
          <StatusPill status={instruction.status} />
        </Row>
        <Text variant="strong">
          {instruction.crop} · {format.date(instruction.date)}
        </Text>
        <Text muted>{t`Target ${target} kg per worker`}</Text>
        {stillOut !== null && <Text muted>{t`Checked out by ${stillOut}`}</Text>}
        {handedIn !== null && <Text muted>{t`Handed in by ${handedIn}`}</Text>}
      </Column>
      <CardActions instruction={instruction} isHeld={isHeld} />
    </Card>
  );
}
