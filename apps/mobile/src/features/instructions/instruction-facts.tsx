import { gramsFromKg, type Instruction } from '@harvest/domain';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { Facts } from '@/ui/facts.tsx';

import { useFormat } from '../wording/use-format.ts';

/** Block and crop, which is how people name an instruction. */
export function instructionTitle({ blockName, crop }: Instruction): string {
  return `${blockName} · ${crop}`;
}

/** The names of those who have, or have not, handed in. Null if there are none. */
export function supervisorNames({ supervisors }: Instruction, handedIn: boolean): string | null {
  const names = supervisors.filter((each) => each.handedIn === handedIn).map(({ name }) => name);
  return names.length === 0 ? null : names.join(', ');
}

/** All that an instruction says. */
export function InstructionFacts({ instruction }: { instruction: Instruction }): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { workdayStart, workdayEnd, tareKg } = instruction;
  const inKg = (kg: number): string => `${format.roundKg(gramsFromKg(kg))} kg`;
  return (
    <Facts
      facts={[
        [t`Block`, instruction.blockName],
        [t`Crop`, instruction.crop],
        [t`Date`, format.date(instruction.date)],
        [t`Hours`, `${workdayStart}–${workdayEnd}`],
        [t`Target per worker`, inKg(instruction.targetKgPerWorker)],
        [t`Bin capacity`, inKg(instruction.binCapacityKg)],
        [t`Empty bag (tare)`, tareKg === 0 ? null : inKg(tareKg)],
        [t`Checked out by`, supervisorNames(instruction, false)],
        [t`Handed in by`, supervisorNames(instruction, true)],
      ]}
    />
  );
}
